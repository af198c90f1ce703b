import {
  Conversion,
  FilePathSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import { open, type FileHandle } from 'node:fs/promises';
import type { MediaProperties } from './schemas';

/** Unlike FilePathTarget, this leaves the file to the caller, who can close it when the input is invalid. */
function createOutput(file: FileHandle): Output {
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      await file.write(data, 0, data.byteLength, position);
    },
  });
  return new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(stream, { chunked: true }),
  });
}

/**
 * Copies the primary video and audio track into a new MP4 file without re-encoding. Tags and
 * timed metadata tracks, which is where cameras store the location, are left behind.
 */
export async function processVideo(
  inputPath: string,
  outputPath: string,
): Promise<MediaProperties> {
  const outputFile = await open(outputPath, 'w');
  const input = new Input({
    source: new FilePathSource(inputPath),
    formats: [MP4, QTFF],
  });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    const conversion = await Conversion.init({
      input,
      output: createOutput(outputFile),
      tracks: 'primary',
      tags: {},
      copy: { mode: 'forced', shiftTolerance: Infinity },
      showWarnings: false,
    });
    if (!videoTrack || !conversion.utilizedTracks.includes(videoTrack)) {
      throw new Error('the file has no video track that MP4 can hold');
    }
    await conversion.execute();
    return {
      kind: 'video',
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      durationS: await videoTrack.computeDuration(),
      dominantColor: null,
    };
  } finally {
    input.dispose();
    await outputFile.close();
  }
}
