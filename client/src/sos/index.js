import { startSenderFeedback } from './sender-feedback';
import { createSosHold } from './sos-hold';
import { startSosQueue } from './sos-queue';
import { startSosReceiver } from './sos-receiver';

/** Starts the sending and receiving of SOS alerts. */
export function startSos(runtime) {
  const queue = startSosQueue(runtime);
  startSenderFeedback(runtime, queue);
  return { queue, hold: createSosHold(runtime), receiver: startSosReceiver(runtime) };
}
