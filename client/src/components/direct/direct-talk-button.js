import { useTranslation } from 'react-i18next';

import { Button } from '~/components/button';
import { useStartDirectTalk } from '~/hooks/use-start-direct-talk';

/** Rings `userId`. The other props go to Button. */
export function DirectTalkButton({ userId, ...props }) {
  const { t } = useTranslation();
  const { startDirectTalk, pendingUserId } = useStartDirectTalk();

  return (
    <Button
      icon="mic"
      label={t('direct.kind.direct')}
      isLoading={pendingUserId === userId}
      onPress={() => startDirectTalk({ userId })}
      {...props}
    />
  );
}
