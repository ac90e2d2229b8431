import { Text } from '~/components/text';
import { useLocationFormat } from '~/hooks/use-location-format';

function getTone({ isSos, isStale }) {
  if (isSos) return 'danger';
  return isStale ? 'warning' : 'muted';
}

/** A member's speed and age of fix, or what is wrong with them. */
export function MemberStatusText({ entry }) {
  return (
    <Text variant="caption" tone={getTone(entry)} numberOfLines={2}>
      {useLocationFormat().formatRowStatus(entry)}
    </Text>
  );
}
