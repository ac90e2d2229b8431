import { useTranslation } from 'react-i18next';

import { CallIcon } from '~/components/direct/call-icon';
import { Touchable } from '~/components/touchable';
import { useStartDirectTalk } from '~/hooks/use-start-direct-talk';

/** Rings `member` from the end of a compact row. */
export function DirectTalkIconButton({ member: { userId, displayName } }) {
  const { t } = useTranslation();
  const { startDirectTalk, pendingUserId } = useStartDirectTalk();

  return (
    <Touchable
      aria-label={t('direct.start.direct', { name: displayName })}
      onPress={() => startDirectTalk({ userId })}
      className="h-11 w-11 items-center justify-center rounded-full"
    >
      <CallIcon isLoading={pendingUserId === userId} />
    </Touchable>
  );
}
