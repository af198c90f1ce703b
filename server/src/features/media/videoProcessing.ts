import { Piscina } from 'piscina';
import { MINUTE_MS } from '../../clock';
import type { AppContext } from '../../context';
import { getBuildPath } from '../../paths';
import type { ResourceDefinition } from '../../resources';
import type { MediaProperties } from './schemas';
import type { VideoTask } from './video.worker';

const THREAD_COUNT = 2;
const TASK_TIMEOUT_MS = MINUTE_MS;

/** Copying takes CPU time per frame, which would stall other requests on the main thread. */
const videoWorkerPool: ResourceDefinition<
  AppContext,
  Piscina<VideoTask, MediaProperties | null>
> = {
  create: () =>
    new Piscina({
      filename: getBuildPath('src/features/media/video.worker.js'),
      minThreads: 0,
      maxThreads: THREAD_COUNT,
      idleTimeout: MINUTE_MS,
      resourceLimits: { maxOldGenerationSizeMb: 512 },
    }),
  dispose: pool => pool.destroy(),
};

/** Writes an MP4 without location metadata. Returns null when the input is not a readable video. */
export function processVideo(
  context: AppContext,
  inputPath: string,
  outputPath: string,
): Promise<MediaProperties | null> {
  return context.resources
    .get(videoWorkerPool, context)
    .run(
      { inputPath, outputPath },
      { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) },
    );
}
