import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { Text } from '~/components/text';

/** Markers have fixed bounds on the native maps, so their text grows less than other text. */
const MAX_FONT_SCALE = 1.3;

function getCapsuleClasses({ isSos, isStale, isSharingOff, isSpeaking }) {
  if (isSos) return 'border-on-warning bg-danger-fill';
  if (isStale) return 'border-dashed border-on-fill bg-slate';
  if (isSharingOff) return 'border-on-warning bg-slate';
  return isSpeaking ? 'border-on-fill bg-receiving-fill' : 'border-on-warning bg-marker';
}

function getHaloClasses({ isSos, isSpeaking }, isSelected) {
  if (isSos) return 'bg-sos-halo p-2.5';
  if (isSpeaking) return 'bg-speaker-halo p-1.5';
  return isSelected ? 'bg-accent p-[3px]' : 'p-[3px]';
}

/** The drawing of a member's marker: avatar, `name` and `status` in the colours of `entry`'s state. */
export function MemberCapsule({ entry, name, status, isSelected }) {
  const { userId, displayName, photoUrl } = entry.member;

  return (
    <View className={`rounded-full ${getHaloClasses(entry, isSelected)}`}>
      <View
        className={`min-h-[44px] flex-row items-center gap-1.5 rounded-full border-2 py-0.5 pe-3 ps-[3px] ${getCapsuleClasses(entry)}`}
      >
        <Avatar userId={userId} name={displayName} photoUrl={photoUrl} size={34} />
        <View className="max-w-[140px]">
          <Text variant="label" tone="onFill" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {name}
          </Text>
          <Text variant="small" tone="onFill" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {status}
          </Text>
        </View>
      </View>
    </View>
  );
}
