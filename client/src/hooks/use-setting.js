import { useDispatch, useSelector } from 'react-redux';

import { updateSettings } from '~/redux/settings-slice';

/** Returns the device setting `name` and a function that saves a new value. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.settings[name]);
  return [value, (nextValue) => dispatch(updateSettings({ [name]: nextValue }))];
}
