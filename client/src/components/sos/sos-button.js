import { useOrganisation } from '~/api/organisations';
import { LockedSosButton } from '~/components/sos/locked-sos-button';
import { SosHoldButton } from '~/components/sos/sos-hold-button';
import { isPremium } from '~/utils/permissions';

/** The SOS control of the channel `channelKey`. `isLarge` is for ride mode. */
export function SosButton({ channelKey, isLarge = false }) {
  const organisation = useOrganisation();

  return isPremium(organisation) ? (
    <SosHoldButton orgId={organisation.id} channelKey={channelKey} isLarge={isLarge} />
  ) : (
    <LockedSosButton isLarge={isLarge} />
  );
}
