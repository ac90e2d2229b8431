export { useBottomSheetScrollableCreator as useSheetScrollView } from '@gorhom/bottom-sheet';
