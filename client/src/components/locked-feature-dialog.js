import { useTranslation } from 'react-i18next';

import { Button } from '~/components/button';
import { Dialog } from '~/components/dialog';
import { PlanNotice } from '~/components/plan-notice';

/** Explains a premium feature and who can change the plan. `children` are alternatives to the feature. */
export function LockedFeatureDialog({ isOpen, onClose, title, description, children }) {
  const { t } = useTranslation();
  // With both the icon and `children`, the dismiss button overflows a 568-point window.
  const icon = children ? undefined : 'lock';

  return (
    <Dialog isOpen={isOpen} onClose={onClose} icon={icon} title={title} message={description}>
      <PlanNotice onNavigate={onClose} />
      {children}
      <Button label={t('ui.locked.dismiss')} variant={children ? 'secondary' : 'primary'} onPress={onClose} />
    </Dialog>
  );
}
