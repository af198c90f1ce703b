import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCourses, type CourseFilter } from '../../../api/courses';
import { PagedList, type EmptyStateProps } from '../../../components/common';
import { CourseRow } from './CourseRow';

export function CourseList({
  filter,
  emptyAction,
}: {
  filter: CourseFilter;
  emptyAction?: EmptyStateProps['action'];
}): ReactElement {
  const { t } = useTranslation('courses');
  const query = useCourses(filter);
  const emptyKind = filter.query ? 'search' : filter.scope;
  return (
    <PagedList
      query={query}
      getKey={course => course.id}
      renderItem={course => (
        <CourseRow course={course} opensEditor={filter.scope === 'managed'} />
      )}
      emptyState={{
        icon: 'school-outline',
        accent: 'green',
        title: t(`empty.${emptyKind}.title`),
        message: t(`empty.${emptyKind}.message`),
        action: emptyAction,
      }}
    />
  );
}
