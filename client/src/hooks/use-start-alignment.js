import { Platform } from 'react-native';

import { useLayoutDirection } from '~/contexts/direction-context';

/**
 * Returns the class that aligns text with the layout's start whatever its script, or '' when `className`
 * centres it. Phones mirror `text-left` by themselves, except in a text field.
 */
export function useStartAlignment(className, { isTextField = false } = {}) {
  const isRightToLeft = useLayoutDirection() === 'rtl';
  if (className.includes('text-center')) return '';
  return isRightToLeft && (isTextField || Platform.OS === 'web') ? 'text-right' : 'text-left';
}
