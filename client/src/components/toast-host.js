import { useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { Toast } from '~/components/toast';
import { dismissToast } from '~/redux/toasts-slice';

const MAX_VISIBLE_TOAST_COUNT = 3;

/** Shows the store's oldest toasts at the top of the window. The rest wait for a free slot. */
export function ToastHost() {
  const toasts = useSelector((state) => state.toasts);
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const handleDismiss = useCallback((id) => dispatch(dismissToast(id)), [dispatch]);

  if (toasts.length === 0) return null;

  return (
    <View
      pointerEvents="box-none"
      className="absolute z-50 w-full max-w-[440px] items-center gap-2 self-center px-3"
      style={{ top: insets.top + 8 }}
    >
      {toasts.slice(0, MAX_VISIBLE_TOAST_COUNT).map((toast) => (
        <Toast key={toast.id} {...toast} onDismiss={handleDismiss} />
      ))}
    </View>
  );
}
