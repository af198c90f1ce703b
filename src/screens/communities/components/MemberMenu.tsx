import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useRemoveMember,
  useSetMemberRole,
  type CommunityMember,
} from '../../../api/communityMembers';
import { useAccount } from '../../../auth/sessionStore';
import {
  confirmAction,
  OptionSheet,
  type SheetOption,
} from '../../../components/common';

interface MemberMenuProps {
  communityId: string;
  member: CommunityMember;
  isVisible: boolean;
  onClose(): void;
}

export function MemberMenu({
  communityId,
  member: { person, role },
  ...sheetProps
}: MemberMenuProps): ReactElement {
  const { t } = useTranslation('communities');
  const isSelf = useAccount().id === person.id;
  const { mutate: setRole } = useSetMemberRole(communityId);
  const { mutate: removeMember } = useRemoveMember(communityId);

  function createOption(
    name: 'promote' | 'demote' | 'remove',
    icon: SheetOption['icon'],
    onConfirm: () => void,
  ): SheetOption {
    const label = t(`confirm.${name}.action`);
    const isDestructive = name === 'remove';
    return {
      label,
      icon,
      isDestructive,
      async onSelect() {
        if (
          await confirmAction({
            title: person.displayName,
            message: t(`confirm.${name}.message`),
            confirmLabel: label,
            isDestructive,
          })
        ) {
          onConfirm();
        }
      },
    };
  }

  const roleOption =
    role === 'admin'
      ? createOption('demote', 'shield-outline', () =>
          setRole({ userId: person.id, role: 'member' }),
        )
      : createOption('promote', 'shield-checkmark-outline', () =>
          setRole({ userId: person.id, role: 'admin' }),
        );
  const removeOption = createOption('remove', 'person-remove-outline', () =>
    removeMember(person.id),
  );
  return (
    <OptionSheet
      {...sheetProps}
      title={person.displayName}
      options={isSelf ? [roleOption] : [roleOption, removeOption]}
    />
  );
}
