import { CanceledError } from 'axios';
import { httpClient } from './httpClient';
import { uploadMedia } from './media';

const platform = { createUploadBody: async () => 'body' };
const file = {
  kind: 'video',
  uri: 'file:///clip.mp4',
  width: 0,
  height: 0,
  sizeBytes: 100,
};

/** Reports one progress event per entry of `loadedBytes`, 15 s apart, and responds after the last byte. */
function stubUpload(loadedBytes) {
  httpClient.defaults.adapter = config =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () =>
        reject(new CanceledError()),
      );
      loadedBytes.forEach((loaded, index) =>
        setTimeout(
          () => {
            config.onUploadProgress({ loaded, total: 100 });
            if (loaded === 100) {
              resolve({ status: 200, data: { id: 'media-1' }, config });
            }
          },
          (index + 1) * 15_000,
        ),
      );
    });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('completes a slow upload that keeps progressing', async () => {
  stubUpload([25, 50, 75, 100]);
  const fractions = [];
  const upload = uploadMedia(platform, file, {
    onProgress: fraction => fractions.push(fraction),
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await upload).toEqual({ id: 'media-1' });
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

it('times out 20 s after the last progress', async () => {
  stubUpload([25]);
  const failure = uploadMedia(platform, file).catch(error => error.code);
  await jest.advanceTimersByTimeAsync(35_000);
  expect(await failure).toBe('timeout');
});
