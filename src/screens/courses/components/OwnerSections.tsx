import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { BusinessSummary } from '../../../api/businesses';
import { useCourses, type CourseOwner } from '../../../api/courses';
import { listPagedItems } from '../../../api/paging';
import { ListRow, SectionHeader } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import type { CommunitySectionProps } from '../../communities/sections';
import { CourseRow } from './CourseRow';

const PREVIEW_COUNT = 2;

function PublishedCourses({
  owner,
  style,
}: {
  owner: CourseOwner;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation(['courses', 'common']);
  const navigation = useAppNavigation();
  const courses = listPagedItems(
    useCourses({ scope: 'published', ownerId: owner.id }).data,
  );
  if (courses.length === 0) {
    return null;
  }
  const seeAllAction = {
    label: t('common:seeAll'),
    onPress: () => navigation.push('OwnerCourses', { owner, canManage: false }),
  };
  return (
    <View style={style}>
      <SectionHeader
        title={t('title')}
        action={courses.length > PREVIEW_COUNT ? seeAllAction : undefined}
      />
      {courses.slice(0, PREVIEW_COUNT).map(course => (
        <CourseRow key={course.id} course={course} />
      ))}
    </View>
  );
}

function ManagedCoursesRow({ owner }: { owner: CourseOwner }): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useAppNavigation();
  const courses = listPagedItems(
    useCourses({ scope: 'managed', ownerId: owner.id }).data,
  );
  const pendingCount = courses.reduce(
    (total, course) => total + course.pendingReviewCount,
    0,
  );
  return (
    <ListRow
      icon="school-outline"
      title={t(owner.kind === 'business' ? 'title' : 'manageCourses')}
      subtitle={
        pendingCount > 0
          ? t('review.pendingCount', { total: pendingCount })
          : t('manageHint')
      }
      onPress={() =>
        navigation.push('OwnerCourses', { owner, canManage: true })
      }
    />
  );
}

export function BusinessCoursesRow({
  business: { id, name },
}: {
  business: BusinessSummary;
}): ReactElement {
  return <ManagedCoursesRow owner={{ kind: 'business', id, name }} />;
}

export function BusinessCoursesSection({
  business: { id, name },
}: {
  business: BusinessSummary;
}): ReactElement {
  return <PublishedCourses owner={{ kind: 'business', id, name }} />;
}

export function CommunityCoursesSection({
  community: { id, name },
  isAdmin,
}: CommunitySectionProps): ReactElement {
  const owner: CourseOwner = { kind: 'community', id, name };
  return (
    <>
      <PublishedCourses owner={owner} style={styles.margin} />
      {isAdmin && (
        <View style={styles.margin}>
          <ManagedCoursesRow owner={owner} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ margin: { paddingHorizontal: spacing.lg } });
