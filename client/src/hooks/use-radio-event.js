import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** Calls `listener` with each socket event of `type` while the component is mounted. */
export function useRadioEvent(type, listener) {
  const { radio } = useRuntime();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => radio.onEvent(type, (event) => handleEvent(event)), [radio, type]);
}
