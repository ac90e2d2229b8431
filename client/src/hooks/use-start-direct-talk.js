import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '~/api/error-message';
import { useRuntime } from '~/contexts/runtime-context';
import { useDirectTalk } from '~/hooks/use-direct-talk';
import { showToast } from '~/redux/toasts-slice';

/**
 * Returns `startDirectTalk({userId, kind, orgId})`, and `pendingUserId` for a spinner. `kind` defaults to
 * 'direct' and `orgId` to the selected organisation. It resolves to false after showing a failure as a toast.
 */
export function useStartDirectTalk() {
  const { t } = useTranslation();
  const { directTalk } = useRuntime();
  const dispatch = useDispatch();
  const { pendingUserId } = useDirectTalk();

  async function startDirectTalk({ userId, kind = 'direct', orgId }) {
    try {
      await directTalk.startCall({ userId, kind, orgId });
      return true;
    } catch (error) {
      const tone = error.code === 'callee_busy' ? 'warning' : 'error';
      dispatch(showToast({ message: getErrorMessage(error, t), tone }));
      return false;
    }
  }

  return { startDirectTalk, pendingUserId };
}
