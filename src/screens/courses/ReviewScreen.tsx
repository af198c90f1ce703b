import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReviewSubmission, type Review } from '../../api/courseEditor';
import {
  AppText,
  Banner,
  Button,
  Card,
  FormError,
  FormTextField,
  ListRow,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { PersonAvatar } from '../../components/social/PersonAvatar';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { reviewFormSchema } from './formSchemas';

export function ReviewScreen({
  navigation,
  route,
}: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation('courses');
  const { formatRelativeTime } = useFormatters();
  const {
    id,
    learner,
    lessonTitle,
    prompt,
    answer,
    attemptNumber,
    previousFeedback,
    createdAt,
  } = route.params.submission;
  const {
    mutate: reviewSubmission,
    isPending,
    variables,
    error,
  } = useReviewSubmission(id);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: valibotResolver(reviewFormSchema),
    defaultValues: { status: 'passed' as const, feedback: '' },
  });
  const allowLeaving = useDiscardGuard(Boolean(formState.dirtyFields.feedback));

  function submitReview(status: Review['status']): Promise<void> {
    setValue('status', status);
    return handleSubmit(review =>
      reviewSubmission(review, {
        onSuccess() {
          allowLeaving();
          navigation.goBack();
        },
      }),
    )();
  }

  return (
    <Screen
      title={t('review.title')}
      footer={
        <>
          <FormError error={error} />
          <View style={styles.decisions}>
            {(['failed', 'passed'] as const).map(status => (
              <Button
                key={status}
                label={t(`review.decisions.${status}`)}
                variant={status === 'passed' ? 'primary' : 'secondary'}
                isPending={isPending && variables.status === status}
                isDisabled={isPending && variables.status !== status}
                onPress={() => submitReview(status)}
                style={styles.decision}
              />
            ))}
          </View>
        </>
      }
    >
      <ScreenScroll>
        <Card>
          <AppText variant="heading">{lessonTitle}</AppText>
          <AppText>{prompt}</AppText>
        </Card>
        {previousFeedback ? (
          <Banner
            icon="chatbubble-ellipses"
            title={t('review.previousFeedback')}
            message={previousFeedback}
          />
        ) : null}
        <View>
          <ListRow
            leading={<PersonAvatar person={learner} />}
            title={learner.displayName}
            subtitle={`${t('assignment.attempt', { number: attemptNumber })} · ${formatRelativeTime(createdAt)}`}
            hasDivider={false}
            onPress={() =>
              navigation.push('Person', { username: learner.username })
            }
          />
          <AppText variant="bodyLarge" selectable>
            {answer}
          </AppText>
        </View>
        <FormTextField
          control={control}
          name="feedback"
          label={t('review.feedback')}
          hint={t('review.feedbackHint')}
          multiline
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', gap: spacing.sm },
  decision: { flex: 1 },
});
