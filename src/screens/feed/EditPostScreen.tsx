import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findTextProblem, MAXIMUM_MEDIA_COUNT } from '../../api/postDraft';
import { usePost, useUpdatePost, type Post } from '../../api/posts';
import { Button, FormError, QueryView } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { MediaField } from '../../components/media';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { NearbySwitch } from './components/NearbySwitch';
import { PlaceField } from './components/PlaceField';
import { PostTextField } from './components/PostTextField';

function PostEditor({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useAppNavigation();
  const updatePost = useUpdatePost(post.id);
  const [initialValues] = useState({
    text: post.text,
    media: post.media,
    place: post.place,
    keepsLocation: true,
  });
  const [values, setValues] = useState(initialValues);
  const [isUploading, setIsUploading] = useState(false);
  const { text, media, place, keepsLocation } = values;
  const hasChanges = JSON.stringify(values) !== JSON.stringify(initialValues);
  const allowLeaving = useDiscardGuard(hasChanges || isUploading);
  const problem = findTextProblem(
    post.kind,
    text,
    media.length,
    post.poll !== null,
  );
  const updateValues = (changes: Partial<typeof values>): void =>
    setValues(current => ({ ...current, ...changes }));

  function savePost(): void {
    const changesLocation =
      place?.id !== initialValues.place?.id || !keepsLocation;
    const postFields = {
      mediaIds: media.map(({ id }) => id),
      ...(changesLocation && { placeId: place?.id ?? null }),
    };
    updatePost.mutate(
      post.kind === 'pulse' ? { text } : { text, ...postFields },
      {
        onSuccess() {
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  }

  const footer = (
    <>
      <FormError error={updatePost.error} />
      <Button
        label={t('common:save')}
        isDisabled={!hasChanges || isUploading || problem !== null}
        isPending={updatePost.isPending}
        onPress={savePost}
      />
    </>
  );
  return (
    <Screen title={t('post.editTitle')} footer={footer}>
      <ScreenScroll>
        <PostTextField
          kind={post.kind}
          value={text}
          problem={problem}
          onChange={newText => updateValues({ text: newText })}
        />
        {post.kind === 'post' && (
          <>
            <MediaField
              label={t('composer.media')}
              value={media}
              maximumCount={MAXIMUM_MEDIA_COUNT}
              allowsVideo
              onChange={newMedia => updateValues({ media: newMedia })}
              onPendingChange={setIsUploading}
            />
            <View>
              <PlaceField
                value={place}
                isMembersOnly={post.community?.isMembersOnly}
                onChange={newPlace => updateValues({ place: newPlace })}
              />
              {post.location && !post.place && !place && (
                <NearbySwitch
                  value={keepsLocation}
                  onChange={value => updateValues({ keepsLocation: value })}
                />
              )}
            </View>
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function EditPostScreen({
  route,
}: ScreenProps<'EditPost'>): ReactElement {
  const { t } = useTranslation('feed');
  const query = usePost(route.params.postId);
  return query.data ? (
    <PostEditor post={query.data} />
  ) : (
    <Screen title={t('post.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
