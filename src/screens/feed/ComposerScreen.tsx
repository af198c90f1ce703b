import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createPostRequest,
  findPollProblem,
  findTextProblem,
  hasDraftContent,
  needsLocation,
  usePostDraftStore,
} from '../../api/postDraft';
import {
  Banner,
  Button,
  confirmAction,
  IconButton,
  SegmentedControl,
  showToast,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import {
  useCoarseLocation,
  useLocationAccess,
} from '../../hooks/useUserLocation';
import type { ScreenProps } from '../../navigation/types';
import { CommunityField } from './components/CommunityField';
import { PostAttachments } from './components/PostAttachments';
import { PostTextField } from './components/PostTextField';
import { selectFeed, useFeedStore } from './feedStore';
import { useDraftActions } from './hooks/useDraftActions';

const KINDS = ['post', 'pulse'] as const;

function MissingLocationBanner(): ReactElement {
  const { t } = useTranslation('feed');
  const { status, turnOnLocation } = useLocationAccess();
  return status === 'off' ? (
    <Banner
      tone="warning"
      icon="location-outline"
      title={t('location.turnOn')}
      message={t('composer.needsLocation')}
      onPress={turnOnLocation}
    />
  ) : (
    <Banner
      tone="warning"
      icon="locate-outline"
      title={t('location.searchingTitle')}
      message={t('location.searchingMessage')}
    />
  );
}

/** Edits the stored draft, so leaving the screen or the app loses nothing. */
export function ComposerScreen({
  navigation,
  route,
}: ScreenProps<'Composer'>): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const draft = usePostDraftStore();
  const actions = useDraftActions();
  const request = createPostRequest(draft, useCoarseLocation());
  const [showsProblems, setShowsProblems] = useState(false);
  const textProblem = findTextProblem(
    draft.kind,
    draft.text,
    draft.files.length,
    draft.pollOptions !== null,
  );
  const pollProblem = findPollProblem(draft);

  useLayoutEffect(() => {
    const { kind, place, community } = route.params ?? {};
    // An unfinished draft keeps its community, so that it is not published more widely by accident.
    const keepsCommunity =
      !community && hasDraftContent(usePostDraftStore.getState());
    usePostDraftStore.setState({
      ...(!keepsCommunity && { community: community ?? null }),
      ...(kind && { kind }),
      ...(place && { kind: 'post', place }),
    });
  }, [route.params]);

  const publication = useMutation({ mutationFn: actions.publishDraft });

  function publishPost(): void {
    if (textProblem || pollProblem || !request) {
      setShowsProblems(true);
      return;
    }
    const isInNearby =
      needsLocation(draft) && useFeedStore.getState().kind === 'nearby';
    publication.mutate(request, {
      onSuccess() {
        if (!route.params?.community) {
          selectFeed(isInNearby ? 'nearby' : 'following');
        }
        navigation.goBack();
        if (route.params?.place) {
          showToast(t('composer.queued'));
        }
      },
    });
  }

  async function confirmDiscard(): Promise<void> {
    if (
      await confirmAction({
        title: t('composer.discardTitle'),
        message: t('common:discard.message'),
        confirmLabel: t('common:discard.confirm'),
        isDestructive: true,
      })
    ) {
      navigation.goBack();
      await actions.discardDraft();
    }
  }

  return (
    <Screen
      title={t('newPost')}
      actions={
        hasDraftContent(draft) && (
          <IconButton
            icon="trash-outline"
            label={t('composer.discardDraft')}
            onPress={confirmDiscard}
          />
        )
      }
      footer={
        <>
          {!request && <MissingLocationBanner />}
          <Button
            label={t('composer.publish')}
            isDisabled={!request}
            isPending={publication.isPending || actions.isAddingFiles}
            onPress={publishPost}
          />
        </>
      }
    >
      <ScreenScroll>
        {draft.community && draft.kind === 'post' ? (
          <CommunityField community={draft.community} />
        ) : (
          <SegmentedControl
            options={KINDS.map(kind => ({
              value: kind,
              label: t(`composer.kinds.${kind}`),
            }))}
            value={draft.kind}
            onChange={kind => usePostDraftStore.setState({ kind })}
          />
        )}
        <PostTextField
          kind={draft.kind}
          value={draft.text}
          problem={showsProblems ? textProblem : null}
          onChange={text => usePostDraftStore.setState({ text })}
        />
        {draft.kind === 'pulse' ? (
          <Banner
            tone="primary"
            icon="pulse"
            message={t('composer.pulseNote')}
          />
        ) : (
          <PostAttachments
            actions={actions}
            pollProblem={showsProblems ? pollProblem : null}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
