import { Stack } from 'expo-router';

import { RideView } from '~/components/talk/ride-view';
import { useKeepAwake } from '~/hooks/use-keep-awake';
import { useTalkTarget } from '~/hooks/use-talk-target';
import { navigateBack } from '~/utils/navigate-back';

export default function RideScreen() {
  const target = useTalkTarget();
  useKeepAwake();

  return (
    <>
      {/* A glove that slides during a hold must not swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false, animation: 'fade' }} />
      <RideView channel={target} onExit={() => navigateBack('/')} />
    </>
  );
}
