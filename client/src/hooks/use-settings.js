import { useSelector } from 'react-redux';

/** Returns the device settings. */
export function useSettings() {
  return useSelector((state) => state.settings);
}
