import { Redirect, Stack } from 'expo-router';

import { useMe } from '~/api/me';
import { ProfileSetup } from '~/components/account/profile-setup';
import { CallFrame } from '~/components/direct/call-frame';
import { PageStack } from '~/components/navigation/page-stack';
import { PendingScreen } from '~/components/navigation/pending-screen';
import { SosFrame } from '~/components/sos/sos-frame';
import { useSession } from '~/hooks/use-session';

/** Requires a signed-in user who has set up a profile. */
export default function SessionLayout() {
  const { status } = useSession();
  const meQuery = useMe();

  if (status !== 'signedIn') return <Redirect href="/sign-in" />;
  if (!meQuery.data) return <PendingScreen query={meQuery} />;
  if (meQuery.data.displayName === null) return <ProfileSetup user={meQuery.data} />;
  return (
    <SosFrame>
      <CallFrame>
        <PageStack>
          <Stack.Screen name="(organisation)" />
        </PageStack>
      </CallFrame>
    </SosFrame>
  );
}
