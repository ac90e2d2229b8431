import { createTestRuntime } from './create-test-runtime';
import { CHANNEL_ID, ORG_ID } from './fixtures';
import { flushPromises } from './flush';

/** Starts the runtime with no screen, connected on the default channel. */
export async function connectRuntime({ settings, ...options } = {}) {
  const context = await createTestRuntime({
    settings: { selectedChannelIds: { [ORG_ID]: CHANNEL_ID }, ...settings },
    ...options,
  });
  const { socket } = context.adapters;
  socket.current.accept();
  await flushPromises();

  async function receiveEvent(event) {
    socket.current.receive(event);
    await flushPromises();
  }

  return { ...context, receiveEvent };
}
