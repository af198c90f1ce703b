import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCommunity, useLeaveCommunity } from '../../api/communities';
import {
  useCommunityMembers,
  type CommunityMember,
} from '../../api/communityMembers';
import { useAccount } from '../../auth/sessionStore';
import {
  Banner,
  confirmAction,
  IconButton,
  PagedList,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonRow } from '../../components/social';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { MemberMenu } from './components/MemberMenu';
import { MembershipBadge } from './components/MembershipBadge';
import { QueryField } from './components/QueryField';

export function CommunityMembersScreen({
  navigation,
  route,
}: ScreenProps<'CommunityMembers'>): ReactElement {
  const { t } = useTranslation('communities');
  const { communityId, isHandOver } = route.params;
  const ownId = useAccount().id;
  const community = useCommunity(communityId).data;
  const { mutate: leaveCommunity } = useLeaveCommunity(communityId);
  const [query, setQuery] = useState('');
  const [selectedMember, setSelectedMember] = useState<CommunityMember | null>(
    null,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function confirmHandOver({ person }: CommunityMember): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('handOver.confirmTitle', { name: person.displayName }),
      message: t('confirm.leave.message'),
      confirmLabel: t('handOver.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leaveCommunity(
        { successorId: person.id },
        { onSuccess: () => navigation.goBack() },
      );
    }
  }

  function openMenu(member: CommunityMember): void {
    setSelectedMember(member);
    setIsMenuOpen(true);
  }

  function renderMember(member: CommunityMember): ReactElement {
    const { person, role } = member;
    const isSelf = person.id === ownId;
    if (isHandOver && !isSelf) {
      return (
        <PersonRow person={person} onPress={() => confirmHandOver(member)} />
      );
    }
    const hasMenu =
      community?.membership === 'admin' && !(isSelf && community.isLastAdmin);
    return (
      <PersonRow
        person={person}
        trailing={
          <View style={styles.trailing}>
            {role === 'admin' && (
              <View>
                <MembershipBadge membership="admin" />
              </View>
            )}
            {hasMenu && (
              <IconButton
                icon="ellipsis-horizontal"
                color="onSurfaceVariant"
                label={t('members.manage', { name: person.displayName })}
                onPress={() => openMenu(member)}
              />
            )}
          </View>
        }
      />
    );
  }

  return (
    <Screen title={t(isHandOver ? 'handOver.title' : 'members.title')}>
      {isHandOver && (
        <Banner
          tone="warning"
          icon="shield-outline"
          message={t('handOver.message')}
          style={styles.banner}
        />
      )}
      <QueryField placeholder={t('members.search')} onChange={setQuery} />
      <PagedList
        query={useCommunityMembers(communityId, query)}
        getKey={member => member.person.id}
        renderItem={renderMember}
        emptyState={{
          icon: 'search-outline',
          title: t('members.noMatches'),
          message: t('members.noMatchesMessage'),
        }}
      />
      {selectedMember && (
        <MemberMenu
          communityId={communityId}
          member={selectedMember}
          isVisible={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  trailing: { flexDirection: 'row', alignItems: 'center' },
});
