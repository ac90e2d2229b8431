import { ScrollView, View } from 'react-native';

import { IconTile } from '~/components/icon-tile';
import { ModalFrame } from '~/components/modal-frame';
import { Text } from '~/components/text';

/** A centred modal card. `children` holds its fields and buttons. */
export function Dialog({ isOpen, onClose, icon, title, message, children }) {
  return (
    <ModalFrame isOpen={isOpen} onClose={onClose} label={title} className="items-center justify-center p-4">
      <View className="w-full max-w-dialog shrink overflow-hidden rounded-[20px] bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5">
          {icon ? <IconTile icon={icon} /> : null}
          <View className="gap-1.5">
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </ModalFrame>
  );
}
