export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 568 },
  desktop: { width: 1360, height: 850 },
};
