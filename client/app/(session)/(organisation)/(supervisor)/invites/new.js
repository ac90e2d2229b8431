import { router } from 'expo-router';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createEmailRule, createIntegerRule } from '~/api/field-rules';
import constraints from '~/api/generated/constraints.json';
import { useCreateInvite } from '~/api/invites';
import { useOrganisation } from '~/api/organisations';
import { RoleRow } from '~/components/admin/role-row';
import { Button } from '~/components/button';
import { Card } from '~/components/card';
import { DiscardGuard } from '~/components/discard-guard';
import { FormError } from '~/components/form-error';
import { FormInput } from '~/components/form-input';
import { Header } from '~/components/header';
import { Screen } from '~/components/screen';
import { SegmentedControl } from '~/components/segmented-control';
import { useApiForm } from '~/hooks/use-api-form';
import { isOwner } from '~/utils/permissions';

const DEFAULT_USE_COUNT = '10';

export default function NewInviteScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const createInvite = useCreateInvite(organisation.id);
  const [method, setMethod] = useState('link');
  const isEmail = method === 'email';
  const form = useApiForm({
    rules: isEmail
      ? { email: createEmailRule(t) }
      : { usesLeft: createIntegerRule(t, constraints.InviteCreate.usesLeft) },
    defaultValues: { role: 'member', usesLeft: DEFAULT_USE_COUNT, email: '' },
    onSubmit: async ({ role, usesLeft, email }) => {
      const invite = await createInvite.mutateAsync(
        isEmail ? { role, usesLeft: 1, email } : { role, usesLeft },
      );
      router.replace(`/invites/${invite.code}`);
    },
  });
  const methods = [
    { value: 'link', label: t('admin.newInvite.byLink') },
    { value: 'email', label: t('admin.newInvite.byEmail') },
  ];

  return (
    <Screen
      header={<Header title={t('admin.newInvite.title')} subtitle={organisation.name} backHref="/admin" />}
    >
      <Card className="p-1.5">
        <SegmentedControl
          label={t('admin.newInvite.method')}
          options={methods}
          value={method}
          onChange={setMethod}
        />
      </Card>
      {isEmail ? (
        <FormInput
          key="email"
          control={form.control}
          name="email"
          label={t('admin.newInvite.email')}
          hint={t('admin.newInvite.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      ) : (
        <FormInput
          key="usesLeft"
          control={form.control}
          name="usesLeft"
          label={t('admin.newInvite.uses')}
          hint={t('admin.newInvite.usesHint')}
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={form.submit}
        />
      )}
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => (
          <RoleRow role={field.value} onChange={isOwner(organisation) ? field.onChange : undefined} />
        )}
      />
      <FormError message={form.formError} />
      <Button
        label={isEmail ? t('admin.newInvite.send') : t('admin.newInvite.create')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
        className="mt-2"
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}
