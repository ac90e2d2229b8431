import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMe } from '~/api/me';
import { Avatar } from '~/components/avatar';
import { Logo } from '~/components/logo';
import { TabList } from '~/components/navigation/tab-list';
import { Touchable } from '~/components/touchable';
import { PAGE_PADDING } from '~/constants/theme';
import { useRadio } from '~/hooks/use-radio';

/** The tabs of a wide window, with the user's avatar at the bottom. */
export function NavigationRail() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: me } = useMe();
  const isListening = useRadio((radio) => radio.connection === 'online' && radio.isOnDuty);

  return (
    <View
      role="navigation"
      className="w-20 items-center gap-3 rounded-[28px] bg-card py-3.5"
      style={{
        marginTop: insets.top + PAGE_PADDING,
        marginBottom: insets.bottom + PAGE_PADDING,
        marginStart: insets.left + PAGE_PADDING,
      }}
    >
      <Logo size={48} />
      <ScrollView className="w-full" showsVerticalScrollIndicator={false}>
        <TabList className="gap-1.5 p-1.5" itemClassName="h-[60px]" />
      </ScrollView>
      <Touchable
        aria-label={t('navigation.profile')}
        onPress={() => router.navigate('/profile')}
        className="rounded-full"
      >
        <Avatar
          userId={me?.id}
          name={me?.displayName}
          photoUrl={me?.photoUrl}
          size={44}
          isOnline={isListening}
        />
      </Touchable>
    </View>
  );
}
