import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useCreateChannel } from '~/api/channels';
import { createNameRule } from '~/api/field-rules';
import constraints from '~/api/generated/constraints.json';
import { useOrganisation } from '~/api/organisations';
import { Button } from '~/components/button';
import { DiscardGuard } from '~/components/discard-guard';
import { FormError } from '~/components/form-error';
import { FormInput } from '~/components/form-input';
import { FormSwitchRow } from '~/components/form-switch-row';
import { Header } from '~/components/header';
import { DismissTo } from '~/components/navigation/dismiss-to';
import { Screen } from '~/components/screen';
import { useApiForm } from '~/hooks/use-api-form';
import { selectChannel } from '~/redux/settings-slice';
import { navigateBack } from '~/utils/navigate-back';
import { canCreateChannel } from '~/utils/permissions';

export default function NewChannelScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const organisation = useOrganisation();
  const createChannel = useCreateChannel(organisation.id);
  const form = useApiForm({
    rules: { name: createNameRule(t, constraints.ChannelCreate.name) },
    defaultValues: { name: '', isPrivate: false },
    onSubmit: async (values) => {
      const channel = await createChannel.mutateAsync(values);
      dispatch(selectChannel({ orgId: organisation.id, channelId: channel.id }));
      // Nobody else can join a private channel until its creator adds them.
      if (channel.isPrivate) router.replace(`/channel-settings/${channel.id}`);
      else navigateBack('/');
    },
  });

  if (!canCreateChannel(organisation)) return <DismissTo href="/" />;

  return (
    <Screen header={<Header title={t('channels.new.title')} subtitle={organisation.name} backHref="/" />}>
      <FormInput
        control={form.control}
        name="name"
        label={t('channels.name')}
        hint={t('channels.new.nameHint')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormSwitchRow
        control={form.control}
        name="isPrivate"
        icon="lock"
        label={t('channels.new.private')}
        description={t('channels.new.privateHint')}
      />
      <FormError message={form.formError} />
      <Button
        label={t('channels.new.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
        className="mt-2"
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}
