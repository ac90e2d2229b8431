import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { useSignIn } from '~/api/auth';
import { Avatar } from '~/components/avatar';
import { Section } from '~/components/section';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { useRuntime } from '~/contexts/runtime-context';
import { useErrorToast } from '~/hooks/use-error-toast';
import { useRoleLabels } from '~/hooks/use-role-labels';
import { useSettings } from '~/hooks/use-settings';

/** One-tap sign-in as each demo person that the dev server lists. */
export function TestLogins() {
  const { api } = useRuntime();
  const { serverUrl } = useSettings();
  const roleLabels = useRoleLabels();
  const showErrorToast = useErrorToast();
  const signIn = useSignIn('dev');
  const { data: logins = [] } = useQuery({
    queryKey: ['testLogins', serverUrl],
    queryFn: async () => (await api.get('/dev/logins')).data.items,
  });

  if (logins.length === 0) return null;
  return (
    <Section title="Test logins">
      <View className="flex-row flex-wrap gap-1.5">
        {logins.map(({ email, displayName, role, organisationName, plan }) => (
          <Touchable
            key={email}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate({ email }, { onError: showErrorToast })}
            className="min-w-[170px] flex-1 basis-[45%] flex-row items-center gap-2 rounded-2xl bg-card p-2"
          >
            <Avatar userId={email} name={displayName} size={36} />
            <View className="flex-1">
              <Text variant="label" numberOfLines={1}>
                {displayName}
              </Text>
              <Text variant="small" tone="muted" numberOfLines={2}>
                {`${organisationName}\n${roleLabels[role]}, ${plan}`}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}
