import { SwitchRow } from '~/components/switch-row';
import { useAccessSwitch } from '~/hooks/use-access-switch';

/** A private channel with the switch for the access of `member`. */
export function ChannelAccessRow({ channel, member }) {
  const { isDisabled, hasAccess, setHasAccess } = useAccessSwitch(channel, member);
  return (
    <SwitchRow
      icon="lock"
      label={channel.name}
      value={hasAccess}
      disabled={isDisabled}
      onValueChange={setHasAccess}
    />
  );
}
