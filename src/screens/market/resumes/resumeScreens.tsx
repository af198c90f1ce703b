import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteResume,
  useOwnResume,
  useResume,
  type Resume,
} from '../../../api/resumes';
import { useAccount } from '../../../auth/sessionStore';
import {
  Button,
  EmptyState,
  isAccessError,
  QueryView,
} from '../../../components/common';
import { Screen } from '../../../components/layout';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { MessageButton } from '../../messages/components/MessageButton';
import { DeleteButton } from '../components/DeleteButton';
import { ShareButton } from '../components/ShareButton';
import { ResumeDetails } from './components/ResumeDetails';

function HeaderActions({
  resume: { id, title, person, isPublished },
}: {
  resume: Resume;
}): ReactElement {
  const deleteResume = useDeleteResume();
  const isOwn = person.id === useAccount().id;
  return (
    <>
      {isPublished && (
        <ShareButton
          text={`${person.displayName} · ${title}`}
          path={`/resume/${id}`}
        />
      )}
      {isOwn && <DeleteButton kind="resume" mutation={deleteResume} />}
    </>
  );
}

function MainAction({ resume: { person } }: { resume: Resume }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();
  return person.id === useAccount().id ? (
    <Button
      label={t('common:edit')}
      icon="create-outline"
      onPress={() => navigation.navigate('EditResume')}
    />
  ) : (
    <MessageButton
      label={t('resume.message')}
      recipient={{ userId: person.id }}
    />
  );
}

export function ResumeScreen({ route }: ScreenProps<'Resume'>): ReactElement {
  const { t } = useTranslation('market');
  const query = useResume(route.params.resumeId);
  const resume = isAccessError(query.error) ? undefined : query.data;
  return (
    <Screen
      title={t('resume.title')}
      actions={resume && <HeaderActions resume={resume} />}
      footer={resume && <MainAction resume={resume} />}
    >
      <QueryView query={query}>
        {data => <ResumeDetails resume={data} />}
      </QueryView>
    </Screen>
  );
}

export function OwnResumeScreen(): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const query = useOwnResume();
  const resume = query.data?.resume;
  return (
    <Screen
      title={t('resume.own')}
      actions={resume && <HeaderActions resume={resume} />}
      footer={resume && <MainAction resume={resume} />}
    >
      <QueryView query={query}>
        {() =>
          resume ? (
            <ResumeDetails resume={resume} />
          ) : (
            <EmptyState
              icon="document-text-outline"
              accent="blue"
              title={t('resume.emptyTitle')}
              message={t('resume.emptyMessage')}
              action={{
                label: t('resume.create'),
                onPress: () => navigation.navigate('EditResume'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
