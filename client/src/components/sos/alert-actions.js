import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '~/components/banner';
import { Button } from '~/components/button';
import { SosAudioButton } from '~/components/sos/sos-audio-button';
import { useAlertActions } from '~/components/sos/use-alert-actions';
import { useRuntime } from '~/contexts/runtime-context';

/** The buttons of the full-screen alert, in thumb reach. */
export function AlertActions({ alert }) {
  const { t } = useTranslation();
  const { receiver } = useRuntime().sos;
  const actions = useAlertActions(alert);

  return (
    <View className="gap-2.5">
      {actions.errorMessage ? <Banner tone="danger" message={actions.errorMessage} /> : null}
      {actions.acknowledge ? <Button {...actions.acknowledge} style={{ minHeight: 56 }} /> : null}
      {actions.hasSosAudio ? <SosAudioButton alert={alert} /> : null}
      {actions.switchOrganisation ? <Button {...actions.switchOrganisation} /> : null}
      {actions.resolve ? <Button {...actions.resolve} /> : null}
      <View className="flex-row flex-wrap gap-2">
        {actions.call ? (
          <Button {...actions.call} className="grow" style={{ paddingHorizontal: 12 }} />
        ) : null}
        {actions.showOnMap ? (
          <Button {...actions.showOnMap} className="grow" style={{ paddingHorizontal: 12 }} />
        ) : null}
      </View>
      {actions.canRespond ? null : (
        <Button variant="secondary" label={t('ui.close')} onPress={() => receiver.hideAlert(alert.id)} />
      )}
    </View>
  );
}
