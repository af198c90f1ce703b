import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pagesQueryKey } from '../../api/pages';
import { usePerson, type Person } from '../../api/people';
import { usePersonPosts } from '../../api/posts';
import { useAccount } from '../../auth/sessionStore';
import {
  IconButton,
  isAccessError,
  OptionSheet,
  QueryView,
  Skeleton,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { ShareLinkSheet } from '../../components/page';
import { PostList, useConfirmBlock } from '../../components/social';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { radius, spacing } from '../../styles';
import { PersonHeader } from './components/PersonHeader';

function PersonActions({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useAppNavigation();
  const confirmBlock = useConfirmBlock();
  const isOwnPage = useAccount().id === person.id;
  const [openSheet, setOpenSheet] = useState<'share' | 'menu' | null>(null);
  return (
    <>
      <IconButton
        icon="qr-code-outline"
        label={t('share.title')}
        onPress={() => setOpenSheet('share')}
      />
      {!isOwnPage && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:more')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      {openSheet === 'share' && (
        <ShareLinkSheet
          title={person.displayName}
          url={person.pageUrl}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <OptionSheet
        isVisible={openSheet === 'menu'}
        title={person.displayName}
        onClose={() => setOpenSheet(null)}
        options={[
          {
            label: t('person.block'),
            icon: 'ban-outline',
            isDestructive: true,
            onSelect: () => confirmBlock(person, navigation.goBack),
          },
        ]}
      />
    </>
  );
}

function PersonContent({
  person,
  onRefresh,
}: {
  person: Person;
  onRefresh(): void;
}): ReactElement {
  const { t } = useTranslation(['people', 'feed']);
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const isOwnPage = useAccount().id === person.id;
  const posts = usePersonPosts(person.id);

  function refetchPage(): ReturnType<typeof posts.refetch> {
    onRefresh();
    void queryClient.invalidateQueries({ queryKey: pagesQueryKey });
    return posts.refetch();
  }

  return (
    <PostList
      query={{ ...posts, refetch: refetchPage }}
      header={<PersonHeader person={person} isOwnPage={isOwnPage} />}
      emptyState={{
        icon: 'newspaper-outline',
        title: t('person.noPosts'),
        message: t(
          isOwnPage ? 'person.noOwnPostsMessage' : 'person.noPostsMessage',
        ),
        action: isOwnPage
          ? {
              label: t('feed:newPost'),
              onPress: () => navigation.navigate('Composer'),
            }
          : undefined,
      }}
    />
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const username = route.params.username.toLowerCase();
  const query = usePerson(username);
  const { data: person, error, refetch } = query;
  return (
    <Screen
      title={`@${username}`}
      actions={
        person && !isAccessError(error) && <PersonActions person={person} />
      }
    >
      <QueryView
        // The post list shows the notice about stale data.
        query={{
          ...query,
          error: person && !isAccessError(error) ? null : error,
        }}
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton height={240} borderRadius={radius.card} />
            <Skeleton height={52} borderRadius={radius.control} />
          </View>
        }
      >
        {loadedPerson => (
          <PersonContent person={loadedPerson} onRefresh={refetch} />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
});
