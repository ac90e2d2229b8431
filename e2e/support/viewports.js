export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  phoneWithKeyboard: { width: 390, height: 508 },
  narrow: { width: 320, height: 568 },
  smallPhone: { width: 375, height: 667 },
  tablet: { width: 768, height: 1024 },
  desktop: { width: 1360, height: 850 },
};
