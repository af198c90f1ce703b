import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { CourseList } from './components/CourseList';
import { NewCourseButton } from './components/NewCourseButton';

export function OwnerCoursesScreen({
  route,
}: ScreenProps<'OwnerCourses'>): ReactElement {
  const { t } = useTranslation('courses');
  const { owner, canManage } = route.params;
  return (
    <Screen
      title={t('title')}
      footer={canManage && <NewCourseButton owners={[owner]} />}
    >
      <CourseList
        filter={{
          scope: canManage ? 'managed' : 'published',
          ownerId: owner.id,
        }}
      />
    </Screen>
  );
}
