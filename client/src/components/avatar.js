import { Text as NativeText, View } from 'react-native';

import { AvatarPhoto } from '~/components/avatar-photo';
import { Icon } from '~/components/icon';
import { getAvatarColor, getInitials } from '~/utils/avatar';

/** A user's photo over their initials. The presence dot shows only when `isOnline` is a boolean. */
export function Avatar({ userId, name, photoUrl, size = 48, isOnline }) {
  const initials = getInitials(name);
  const dotSize = Math.max(12, Math.round(size * 0.28));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View
        className="flex-1 items-center justify-center overflow-hidden rounded-full"
        style={{ backgroundColor: getAvatarColor(userId) }}
      >
        {initials ? (
          <NativeText
            allowFontScaling={false}
            className="font-bold text-on-warning"
            style={{ fontSize: Math.round(size * 0.37) }}
          >
            {initials}
          </NativeText>
        ) : (
          <Icon name="user" size={size / 2} tone="onWarning" />
        )}
        {photoUrl ? <AvatarPhoto photoUrl={photoUrl} /> : null}
      </View>
      {isOnline === undefined ? null : (
        <View
          className={`absolute -bottom-px -end-px rounded-full border-2 border-card ${isOnline ? 'bg-online' : 'bg-control'}`}
          style={{ width: dotSize, height: dotSize }}
        />
      )}
    </View>
  );
}
