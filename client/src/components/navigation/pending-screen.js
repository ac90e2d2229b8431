import { useTranslation } from 'react-i18next';

import { Button } from '~/components/button';
import { QueryState } from '~/components/query-state';
import { Screen } from '~/components/screen';
import { useRuntime } from '~/contexts/runtime-context';

/** Stands for a whole route group until `query` has data. Signing out is the way past an unreachable server. */
export function PendingScreen({ query }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  return (
    <Screen className="pt-3">
      <QueryState query={query}>{() => null}</QueryState>
      {query.isError && <Button label={t('account.signOut')} variant="ghost" onPress={session.signOut} />}
    </Screen>
  );
}
