import { useTranslation } from 'react-i18next';

/** Returns the name of each role. */
export function useRoleLabels() {
  const { t } = useTranslation();
  return {
    owner: t('organisations.roles.owner'),
    supervisor: t('organisations.roles.supervisor'),
    member: t('organisations.roles.member'),
  };
}
