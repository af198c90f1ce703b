import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Media } from '../../../api/media';
import { InlineVideo } from '../../../components/media';
import {
  createPersistedStore,
  userStorage,
} from '../../../storage/persistedStore';
import { radius } from '../../../styles';

const STORED_POSITION_COUNT = 50;

/** The positions of unfinished videos, most recent first. */
const positionStore = createPersistedStore(
  userStorage,
  'lessonVideoPositions',
  { positions: [] as { mediaId: string; positionS: number }[] },
);

function getPositionS(mediaId: string): number {
  return (
    positionStore
      .getState()
      .positions.find(position => position.mediaId === mediaId)?.positionS ?? 0
  );
}

function savePosition(mediaId: string, positionS: number): void {
  if (positionS !== getPositionS(mediaId)) {
    positionStore.setState(({ positions }) => ({
      positions: [
        { mediaId, positionS },
        ...positions.filter(position => position.mediaId !== mediaId),
      ].slice(0, STORED_POSITION_COUNT),
    }));
  }
}

/** Resumes where it was left on this phone. */
export function LessonVideo({
  video,
  onEnd,
}: {
  video: Media;
  onEnd(): void;
}): ReactElement {
  const [startPositionS] = useState(() => getPositionS(video.id));
  return (
    <InlineVideo
      media={video}
      startPositionS={startPositionS}
      onProgress={positionS => savePosition(video.id, Math.floor(positionS))}
      onEnd={() => {
        savePosition(video.id, 0);
        onEnd();
      }}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { aspectRatio: 4 / 3, borderRadius: radius.image },
});
