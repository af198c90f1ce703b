import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PageOwner } from '../../../api/pages';
import type { Person } from '../../../api/people';
import { AppText, Banner, Button } from '../../../components/common';
import { PageBlocks } from '../../../components/page';
import { FollowButton } from '../../../components/social';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { MessageButton } from '../../messages/components/MessageButton';
import { PersonCard } from './PersonCard';

/** Everything above a person's posts. */
export function PersonHeader({
  person,
  isOwnPage,
}: {
  person: Person;
  isOwnPage: boolean;
}): ReactElement {
  const { t } = useTranslation('people');
  const navigation = useAppNavigation();
  const owner: PageOwner = { ownerKind: 'user', ownerId: person.id };
  const openBuilder = (): void => navigation.navigate('PageBuilder', owner);
  return (
    <View style={styles.header}>
      <PersonCard person={person} />
      {isOwnPage ? (
        <Button
          label={t('person.editPage')}
          icon="create-outline"
          onPress={openBuilder}
        />
      ) : (
        <View style={styles.buttons}>
          <FollowButton person={person} style={styles.button} />
          <MessageButton
            recipient={{ userId: person.id }}
            label={t('person.message')}
            variant="secondary"
            style={styles.button}
          />
        </View>
      )}
      <PageBlocks
        owner={owner}
        emptyContent={
          isOwnPage && (
            <Banner
              tone="primary"
              icon="sparkles-outline"
              title={t('builder.empty')}
              message={t('builder.emptyMessage')}
              onPress={openBuilder}
            />
          )
        }
      />
      <AppText role="heading" variant="heading">
        {t('person.posts')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
