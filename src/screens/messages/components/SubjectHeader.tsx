import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ConversationSubject } from '../../../api/messages';
import {
  AppText,
  Badge,
  IconButton,
  IconTile,
} from '../../../components/common';
import { ContentRow } from '../../../components/place';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, radius, spacing } from '../../../styles';
import { ListingBadge } from '../../market/listings/components/ListingBadge';
import { ListingPhoto } from '../../market/listings/components/ListingPhoto';
import { ListingPrice } from '../../market/listings/components/ListingPrice';
import { VacancySalary } from '../../market/vacancies/components/VacancySalary';
import { getSubjectTitle } from '../subjectTitle';

const IMAGE_SIZE = 44;

/** The listing or vacancy that a thread is about, pinned above its messages. */
export function SubjectHeader({
  subject,
}: {
  subject: ConversationSubject;
}): ReactElement {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const title = getSubjectTitle(subject);
  const titleText = (
    <AppText variant="bodyStrong" numberOfLines={1}>
      {title}
    </AppText>
  );

  function renderContent(): ReactNode {
    if (subject.kind === 'listing' && subject.listing) {
      const { listing } = subject;
      return (
        <ContentRow
          label={title}
          hasDivider={false}
          leading={
            <ListingPhoto
              listing={listing}
              iconSize={20}
              style={styles.photo}
            />
          }
          trailing={<ListingBadge listing={listing} style={styles.badge} />}
          onPress={() =>
            navigation.navigate('Listing', { listingId: listing.id })
          }
        >
          {titleText}
          <ListingPrice listing={listing} variant="body" />
        </ContentRow>
      );
    }
    if (subject.kind === 'vacancy' && subject.vacancy) {
      const { vacancy, applicantResumeId: resumeId } = subject;
      return (
        <ContentRow
          label={title}
          hasDivider={false}
          leading={
            <IconTile name="briefcase" accent="blue" size={IMAGE_SIZE} />
          }
          trailing={
            <>
              {vacancy.status === 'closed' && (
                <Badge
                  label={t('vacancy.closed')}
                  tone="neutral"
                  style={styles.badge}
                />
              )}
              {resumeId && (
                <IconButton
                  icon="document-text-outline"
                  variant="filled"
                  label={t('resume.title')}
                  onPress={() => navigation.navigate('Resume', { resumeId })}
                />
              )}
            </>
          }
          onPress={() =>
            navigation.navigate('Vacancy', { vacancyId: vacancy.id })
          }
        >
          {titleText}
          <VacancySalary vacancy={vacancy} variant="caption" />
        </ContentRow>
      );
    }
    return (
      <AppText color="onSurfaceVariant" isCentered style={styles.notice}>
        {title}
      </AppText>
    );
  }

  return <View style={styles.header}>{renderContent()}</View>;
}

const useStyles = defineStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  photo: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.tile },
  badge: { alignSelf: 'center' },
  notice: { paddingVertical: spacing.md },
}));
