import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import constraints from '~/api/generated/constraints.json';
import { useCreateOrganisation, useOrganisations } from '~/api/organisations';
import { Button } from '~/components/button';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { IconButton } from '~/components/icon-button';
import { NameDialog } from '~/components/name-dialog';
import { JoinDialog } from '~/components/organisation/join-dialog';
import { OrganisationRow } from '~/components/organisation/organisation-row';
import { QueryState } from '~/components/query-state';
import { Screen } from '~/components/screen';
import { Section } from '~/components/section';
import { useRuntime } from '~/contexts/runtime-context';
import { useSettings } from '~/hooks/use-settings';
import { updateSettings } from '~/redux/settings-slice';

export default function OrganisationsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { navigation } = useRuntime();
  const { selectedOrgId, pendingInviteCode } = useSettings();
  const organisationsQuery = useOrganisations();
  const createOrganisation = useCreateOrganisation();
  const [openDialog, setOpenDialog] = useState(null);

  function closeDialog() {
    setOpenDialog(null);
    dispatch(updateSettings({ pendingInviteCode: null }));
  }

  function enterOrganisation({ id }) {
    closeDialog();
    if (id === selectedOrgId) router.dismissTo('/');
    else navigation.openScreen({ orgId: id });
  }

  const header = (
    <Header size="large" title={t('organisations.title')} backHref={selectedOrgId ? '/' : undefined}>
      <IconButton icon="user" label={t('account.title')} onPress={() => router.push('/account')} />
    </Header>
  );
  const footer = (
    <>
      <Button icon="log-in" label={t('organisations.join.open')} onPress={() => setOpenDialog('join')} />
      <Button
        variant="secondary"
        icon="plus"
        label={t('organisations.create.open')}
        onPress={() => setOpenDialog('create')}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryState
        query={organisationsQuery}
        isEmpty={(organisations) => organisations.length === 0}
        empty={
          <EmptyState
            icon="users"
            title={t('organisations.empty.title')}
            hint={t('organisations.empty.hint')}
          />
        }
      >
        {(organisations) => (
          <Section>
            {organisations.map((organisation) => (
              <OrganisationRow
                key={organisation.id}
                organisation={organisation}
                isSelected={organisation.id === selectedOrgId}
                onPress={() => enterOrganisation(organisation)}
              />
            ))}
          </Section>
        )}
      </QueryState>
      {openDialog === 'create' ? (
        <NameDialog
          title={t('organisations.create.title')}
          message={t('organisations.create.message')}
          label={t('organisations.name')}
          confirmLabel={t('organisations.create.submit')}
          limits={constraints.OrganisationCreate.name}
          onSave={(values) => createOrganisation.mutateAsync(values).then(enterOrganisation)}
          onClose={closeDialog}
        />
      ) : null}
      {openDialog === 'join' || pendingInviteCode ? (
        <JoinDialog
          key={pendingInviteCode}
          linkCode={pendingInviteCode}
          onJoined={enterOrganisation}
          onClose={closeDialog}
        />
      ) : null}
    </Screen>
  );
}
