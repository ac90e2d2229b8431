import { useEffect } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/**
 * Asks the server for a topic's events while the component is mounted and the app is in the foreground.
 * @param {'overview' | 'loc'} topic
 */
export function useRadioTopic(topic) {
  const { radio } = useRuntime();
  useEffect(() => radio.watchTopic(topic), [radio, topic]);
}
