import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, usePublishNews } from '../../api/businesses';
import type { Media } from '../../api/media';
import {
  findTextProblem,
  MAXIMUM_MEDIA_COUNT,
  MAXIMUM_TEXT_LENGTHS,
} from '../../api/postDraft';
import { BusinessRow } from '../../components/business';
import { showToast, TextField } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { MediaField } from '../../components/media';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { SubmitFooter } from './components/SubmitFooter';

export function NewsComposerScreen({
  route,
  navigation,
}: ScreenProps<'NewsComposer'>): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const { businessId } = route.params;
  const { data: business } = useBusiness(businessId);
  const publishNews = usePublishNews(businessId);
  const [text, setText] = useState('');
  const [media, setMedia] = useState<Media[]>([]);
  const [isUploading, setIsUploading] = useState(false);
  const problem = findTextProblem('post', text, media.length, false);
  const allowLeaving = useDiscardGuard(problem !== 'empty' || isUploading);

  function submitNews(): void {
    publishNews.mutate(
      { text, mediaIds: media.map(({ id }) => id) },
      {
        onSuccess({ id }) {
          allowLeaving();
          navigation.replace('Post', { postId: id });
          showToast(t('news.published'));
        },
      },
    );
  }

  return (
    <Screen
      title={t('news.compose')}
      footer={
        <SubmitFooter
          label={t('news.publish')}
          mutation={publishNews}
          isDisabled={isUploading || problem !== null}
          onSubmit={submitNews}
        />
      }
    >
      <ScreenScroll>
        {business && (
          <BusinessRow
            business={business}
            subtitle={t('followerCount', { count: business.followerCount })}
            hasDivider={false}
          />
        )}
        <TextField
          label={t('news.text')}
          hint={t('news.hint')}
          error={
            problem === 'tooLong'
              ? t('common:validation.tooLong', {
                  maximum: MAXIMUM_TEXT_LENGTHS.post,
                })
              : null
          }
          value={text}
          onChangeText={setText}
          multiline
          autoFocus
        />
        <MediaField
          label={t('news.media')}
          value={media}
          maximumCount={MAXIMUM_MEDIA_COUNT}
          allowsVideo
          onChange={setMedia}
          onPendingChange={setIsUploading}
        />
      </ScreenScroll>
    </Screen>
  );
}
