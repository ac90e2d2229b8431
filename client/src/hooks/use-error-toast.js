import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '~/api/error-message';
import { showToast } from '~/redux/toasts-slice';

/** Returns a function that shows an `ApiError` as a toast. */
export function useErrorToast() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (error) => dispatch(showToast({ message: getErrorMessage(error, t), tone: 'error' }));
}
