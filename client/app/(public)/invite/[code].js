import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { DismissTo } from '~/components/navigation/dismiss-to';
import { useSession } from '~/hooks/use-session';
import { updateSettings } from '~/redux/settings-slice';

/** Keeps an invite link's code in the persisted settings, where it survives sign-in and profile set-up. */
export default function InviteLinkScreen() {
  const { code } = useLocalSearchParams();
  const { status } = useSession();
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(updateSettings({ pendingInviteCode: code }));
  }, [code, dispatch]);

  return <DismissTo href={status === 'signedIn' ? '/organisations' : '/sign-in'} />;
}
