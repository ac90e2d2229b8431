import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useRevokeInvite } from '~/api/invites';
import { useOrganisation } from '~/api/organisations';
import { Badge } from '~/components/badge';
import { Banner } from '~/components/banner';
import { QrCode } from '~/components/admin/qr-code';
import { Button } from '~/components/button';
import { Card } from '~/components/card';
import { MutationDialog } from '~/components/mutation-dialog';
import { SettingsRow } from '~/components/settings-row';
import { Text } from '~/components/text';
import { useRuntime } from '~/contexts/runtime-context';
import { useDateLocale } from '~/hooks/use-date-locale';
import { useErrorToast } from '~/hooks/use-error-toast';
import { showToast } from '~/redux/toasts-slice';
import { formatDate } from '~/utils/format-time';
import { formatInviteCode } from '~/utils/normalise-text';
import { isSupervisor } from '~/utils/permissions';

const QR_CODE_SIZE = 208;
const QR_QUIET_ZONE = 20;

/** `invite` as a QR code, a code and a link, with the control that revokes it. */
export function InviteDetails({ invite }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const dispatch = useDispatch();
  const { sharing } = useRuntime().adapters;
  const organisation = useOrganisation();
  const showErrorToast = useErrorToast();
  const revokeInvite = useRevokeInvite(invite.code);
  const [isRevokeDialogOpen, setIsRevokeDialogOpen] = useState(false);
  const code = formatInviteCode(invite.code);

  async function copyText(text) {
    const isCopied = await sharing.copyText(text);
    const toast = isCopied
      ? { message: t('admin.invite.copied'), tone: 'success' }
      : { message: t('admin.invite.copyFailed'), tone: 'error' };
    dispatch(showToast(toast));
  }

  function shareInvite() {
    const message = t('admin.invite.shareText', { name: organisation.name, url: invite.url, code });
    sharing.shareText(message).catch(showErrorToast);
  }

  return (
    <>
      {invite.email ? (
        <Banner tone="accent" icon="mail" message={t('admin.invite.emailed', { email: invite.email })} />
      ) : null}
      <Card className="items-center gap-2 p-5">
        <Text variant="callout" className="pb-1 text-center">
          {t('admin.invite.instructions')}
        </Text>
        <View
          role="img"
          accessible
          aria-label={t('admin.invite.qrCode')}
          className="overflow-hidden rounded-2xl"
        >
          <QrCode value={invite.url} size={QR_CODE_SIZE} quietZone={QR_QUIET_ZONE} />
        </View>
        <Text variant="display" selectable testID="invite-code" className="pt-2 tracking-[3px]">
          {code}
        </Text>
        <Text variant="callout" tone="muted" className="text-center">
          {t('admin.invites.validity', {
            count: invite.usesLeft,
            date: formatDate(invite.expiresAt, dateLocale),
          })}
        </Text>
        {isSupervisor(invite) ? <Badge icon="shield" label={t('admin.invite.supervisor')} /> : null}
      </Card>
      {sharing.canShareText() ? (
        <Button icon="share-2" label={t('admin.invite.share')} onPress={shareInvite} />
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={sharing.canShareText() ? 'secondary' : 'primary'}
          icon="link"
          label={t('admin.invite.copyLink')}
          onPress={() => copyText(invite.url)}
          className="grow"
        />
        <Button
          variant="secondary"
          icon="copy"
          label={t('admin.invite.copyCode')}
          onPress={() => copyText(code)}
          className="grow"
        />
      </View>
      <SettingsRow
        icon="slash"
        tone="danger"
        label={t('admin.invite.revoke')}
        onPress={() => setIsRevokeDialogOpen(true)}
      />
      {isRevokeDialogOpen ? (
        <MutationDialog
          isDestructive
          title={t('admin.invite.revokeQuestion')}
          message={t('admin.invite.revokeMessage')}
          confirmLabel={t('admin.invite.revokeConfirm')}
          mutation={revokeInvite}
          onClose={() => setIsRevokeDialogOpen(false)}
        />
      ) : null}
    </>
  );
}
