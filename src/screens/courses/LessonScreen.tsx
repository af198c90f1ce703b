import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLesson } from '../../api/courses';
import { QueryView } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { LessonPlayer } from './components/LessonPlayer';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation('courses');
  const query = useLesson(route.params.lessonId);
  return (
    <Screen title={t('lesson.title')}>
      <QueryView query={query}>
        {lesson => <LessonPlayer lesson={lesson} />}
      </QueryView>
    </Screen>
  );
}
