import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewQueue } from '../../api/courseEditor';
import { ListRow, PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonAvatar } from '../../components/social/PersonAvatar';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';

export function ReviewQueueScreen({
  navigation,
  route,
}: ScreenProps<'ReviewQueue'>): ReactElement {
  const { t } = useTranslation('courses');
  const { formatRelativeTime } = useFormatters();
  const query = useReviewQueue(route.params.courseId);
  return (
    <Screen title={t('review.queue')}>
      <PagedList
        query={query}
        getKey={submission => submission.id}
        renderItem={submission => (
          <ListRow
            leading={<PersonAvatar person={submission.learner} />}
            title={submission.learner.displayName}
            subtitle={`${submission.lessonTitle} · ${formatRelativeTime(submission.createdAt)}\n${submission.answer}`}
            onPress={() => navigation.navigate('Review', { submission })}
          />
        )}
        emptyState={{
          icon: 'checkmark-done',
          accent: 'green',
          title: t('review.empty'),
          message: t('review.emptyMessage'),
        }}
      />
    </Screen>
  );
}
