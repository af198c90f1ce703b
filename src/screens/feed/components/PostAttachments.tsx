import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  canShareLocation,
  MAXIMUM_MEDIA_COUNT,
  MINIMUM_POLL_OPTION_COUNT,
  usePostDraftStore,
  type PollProblem,
} from '../../../api/postDraft';
import { Chip } from '../../../components/common';
import { MediaStrip } from '../../../components/media';
import { getLocalMedia } from '../../../offline/mediaFiles';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../styles';
import type { DraftActions } from '../hooks/useDraftActions';
import { NearbySwitch } from './NearbySwitch';
import { PlaceField } from './PlaceField';
import { PollEditor } from './PollEditor';

interface PostAttachmentsProps {
  actions: DraftActions;
  pollProblem: PollProblem | null;
}

/** The parts of the draft that a pulse note does not have. */
export function PostAttachments({
  actions,
  pollProblem,
}: PostAttachmentsProps): ReactElement {
  const { t } = useTranslation('feed');
  const { fileStore } = usePlatform();
  const { files, pollOptions, place, sharesLocation, community } =
    usePostDraftStore();
  const { setState: updateDraft } = usePostDraftStore;
  const addFiles: DraftActions['addFiles'] = async source =>
    actions.isAddingFiles ? undefined : actions.addFiles(source);

  return (
    <>
      {files.length > 0 && (
        <MediaStrip
          items={files.map(file => ({
            key: file.path,
            media: getLocalMedia(fileStore, file),
            onRemove: () => actions.removeFile(file),
          }))}
        />
      )}
      <View style={styles.tools}>
        {files.length < MAXIMUM_MEDIA_COUNT && (
          <>
            <Chip
              label={t('composer.gallery')}
              icon="images-outline"
              onPress={() => addFiles('library')}
            />
            <Chip
              label={t('composer.camera')}
              icon="camera-outline"
              onPress={() => addFiles('camera')}
            />
          </>
        )}
        {!pollOptions && (
          <Chip
            label={t('composer.poll')}
            icon="stats-chart-outline"
            onPress={() =>
              updateDraft({
                pollOptions: Array(MINIMUM_POLL_OPTION_COUNT).fill(''),
              })
            }
          />
        )}
      </View>
      {pollOptions && (
        <PollEditor
          options={pollOptions}
          problem={pollProblem}
          onChange={options => updateDraft({ pollOptions: options })}
        />
      )}
      <View>
        <PlaceField
          value={place}
          isMembersOnly={community?.joinMode === 'request'}
          onChange={newPlace => updateDraft({ place: newPlace })}
        />
        {canShareLocation({ place, community }) && (
          <NearbySwitch
            value={sharesLocation}
            onChange={value => updateDraft({ sharesLocation: value })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
