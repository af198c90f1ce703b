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

export interface VideoTask {
  inputPath: string;
  outputPath: string;
}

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
export default async function copyVideoTracks({
  inputPath,
  outputPath,
}: VideoTask): Promise<MediaProperties | null> {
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
      return null;
    }
    await conversion.execute();
    return {
      kind: 'video',
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      durationS: await videoTrack.computeDuration(),
      dominantColor: null,
    };
  } catch (error) {
    // A failed system call, such as a write to a full disk, is not the file's fault.
    if ((error as NodeJS.ErrnoException).syscall) {
      throw error;
    }
    return null;
  } finally {
    input.dispose();
    await outputFile.close();
  }
}
