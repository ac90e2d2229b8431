/** A browser's sheet moves by its header only, so its list keeps the default scroll view. */
export function useSheetScrollView() {
  return undefined;
}
