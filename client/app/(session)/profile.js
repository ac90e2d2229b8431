import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useMe } from '~/api/me';
import { PhotoEditor } from '~/components/account/photo-editor';
import { ProfileForm } from '~/components/account/profile-form';
import { Header } from '~/components/header';
import { QueryState } from '~/components/query-state';
import { Screen } from '~/components/screen';
import { showToast } from '~/redux/toasts-slice';
import { navigateBack } from '~/utils/navigate-back';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const meQuery = useMe();

  function confirmSave() {
    dispatch(showToast({ message: t('account.profile.saved'), tone: 'success' }));
    navigateBack('/settings');
  }

  return (
    <Screen header={<Header title={t('account.profile.title')} backHref="/settings" />}>
      <QueryState query={meQuery}>
        {(user) => (
          <>
            <PhotoEditor user={user} />
            <ProfileForm user={user} submitLabel={t('account.save')} onSaved={confirmSave} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
