import { ConsoleChannels } from '~/components/dispatch/console-channels';
import { WideDashboard } from '~/components/dispatch/wide-dashboard';

/** The desktop console: channels and PTT, the map, then the SOS inbox and the members. */
export function DispatchConsole() {
  // As an element from outside, the column does not render again with every location fix.
  return <WideDashboard channelColumn={<ConsoleChannels />} />;
}
