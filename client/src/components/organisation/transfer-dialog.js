import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMembers } from '~/api/members';
import { useTransferOwnership } from '~/api/organisations';
import { MemberRow } from '~/components/admin/member-row';
import { MemberSearchList } from '~/components/admin/member-search-list';
import { Icon } from '~/components/icon';
import { MutationDialog } from '~/components/mutation-dialog';

/** Lets the owner choose the next owner of `organisation`. */
export function TransferDialog({ organisation, onClose }) {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers(organisation.id);
  const transferOwnership = useTransferOwnership(organisation.id);
  const [selectedUserId, setSelectedUserId] = useState(null);
  const candidates = members.filter(({ role }) => role !== 'owner');

  return (
    <MutationDialog
      title={t('organisations.transfer.title')}
      message={
        candidates.length > 0 ? t('organisations.transfer.message') : t('organisations.transfer.nobody')
      }
      confirmLabel={t('organisations.transfer.confirm')}
      isConfirmDisabled={selectedUserId === null}
      mutation={transferOwnership}
      variables={selectedUserId}
      onClose={onClose}
    >
      <View className="-mx-2">
        <MemberSearchList
          members={candidates}
          surface="page"
          renderMember={(member) => (
            <MemberRow
              key={member.userId}
              member={member}
              role="radio"
              aria-checked={member.userId === selectedUserId}
              isSelected={member.userId === selectedUserId}
              trailing={member.userId === selectedUserId ? <Icon name="check" tone="accent" /> : null}
              onPress={() => setSelectedUserId(member.userId)}
            />
          )}
        />
      </View>
    </MutationDialog>
  );
}
