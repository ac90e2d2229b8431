import { useTranslation } from 'react-i18next';

import { CallButton } from '~/components/direct/call-button';
import { useRuntime } from '~/contexts/runtime-context';

/** Decline and Accept for an incoming `call`, Cancel for an outgoing one, and End for an active one. */
export function CallButtons({ call, isCompact }) {
  const { t } = useTranslation();
  const { directTalk } = useRuntime();

  if (call.state === 'active' || !call.isIncoming) {
    const label = call.state === 'active' ? t('direct.end') : t('ui.cancel');
    return (
      <CallButton
        variant="end"
        label={label}
        isCompact={isCompact}
        onPress={() => directTalk.endCall(call.id)}
      />
    );
  }

  return (
    <>
      <CallButton
        variant="end"
        label={t('direct.decline')}
        isCompact={isCompact}
        onPress={() => directTalk.declineCall(call.id)}
      />
      <CallButton
        variant="accept"
        label={t('direct.accept')}
        isCompact={isCompact}
        isLoading={call.isAccepting}
        onPress={() => directTalk.acceptCall(call.id)}
      />
    </>
  );
}
