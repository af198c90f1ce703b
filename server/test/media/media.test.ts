import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  MovOutputFormat,
  Output,
} from 'mediabunny';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { SAMPLE_CLIP_PATH } from '../../dev/seed/illustrations';
import { DAY_MS } from '../../src/clock';
import {
  exportMedia,
  purgeMedia,
} from '../../src/features/media/retentionService';
import {
  createImage,
  createPost,
  createUsers,
  uploadFile,
  uploadPhoto,
} from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const [ana, ben] = await createUsers(server, 2);
const { mediaStore, config } = server.context;

const ISO_6709_LOCATION = '+41.9012+041.7834/';

async function createLocatedVideo() {
  const output = new Output({
    format: new MovOutputFormat(),
    target: new BufferTarget(),
  });
  const conversion = await Conversion.init({
    input: new Input({
      source: new BufferSource(await readFile(SAMPLE_CLIP_PATH)),
      formats: ALL_FORMATS,
    }),
    output,
    video: { rotate: 90 },
    tags: { raw: { '©xyz': ISO_6709_LOCATION } },
  });
  await conversion.execute();
  return Buffer.from(output.target.buffer);
}

describe('upload', () => {
  it('stores a JPEG upright and without its GPS tags', async () => {
    const original = await createImage(1200, 800)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 54/1 4/1' },
      })
      .jpeg()
      .toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();

    const { body } = await uploadFile(ana, original).expect(200);

    const [image, thumbnail] = await Promise.all(
      [body.url, body.thumbnailUrl].map(async url =>
        sharp((await ana.api.get(url)).body).metadata(),
      ),
    );
    expect([image.width, image.height, image.exif]).toEqual([
      800,
      1200,
      undefined,
    ]);
    expect([thumbnail.width, thumbnail.height, thumbnail.exif]).toEqual([
      427,
      640,
      undefined,
    ]);
  });

  it('stores a video with its rotation and without its location tag', async () => {
    const original = await createLocatedVideo();
    expect(original.includes(ISO_6709_LOCATION)).toBe(true);

    const { body } = await uploadFile(ana, original, 'clip.mov').expect(200);

    expect(body).toMatchObject({
      kind: 'video',
      width: 480,
      height: 640,
      thumbnailUrl: null,
    });
    expect(
      (await readFile(mediaStore.getFilePath(`${body.id}.mp4`))).includes(
        ISO_6709_LOCATION,
      ),
    ).toBe(false);
  });

  it.each([
    [
      'an SVG named as a JPEG',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    ['an empty file', async () => Buffer.alloc(0)],
    [
      'a truncated JPEG',
      async () => (await createImage().jpeg().toBuffer()).subarray(0, 100),
    ],
    [
      'a truncated MP4',
      async () => (await readFile(SAMPLE_CLIP_PATH)).subarray(0, 300),
    ],
  ])('returns 415 for %s and keeps no file', async (_name, createFile) => {
    const { body } = await uploadFile(ana, await createFile()).expect(415);
    expect(body.code).toBe('media_unsupported');
    expect(await readdir(path.join(config.DATA_DIRECTORY, 'uploads'))).toEqual(
      [],
    );
  });

  it('returns 400 without a file part', async () => {
    await ana.api.post('/media').send({ file: 'text' }).expect(400);
    await ana.api
      .post('/media')
      .attach('other', Buffer.from('x'), 'x.jpg')
      .expect(400);
    await ana.api
      .post('/media')
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nbroken')
      .expect(400);
  });

  it('returns 413 before the body of an upload over 100 MB is sent', async () => {
    const upload = request(`${server.url}/media`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${ana.token}`,
        'Content-Type': 'multipart/form-data; boundary=x',
        'Content-Length': 101_000_000,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });
});

describe('download', () => {
  it('serves a byte range of a video', async () => {
    const { body: video } = await uploadFile(
      ana,
      await readFile(SAMPLE_CLIP_PATH),
    );
    const { body } = await ana.api
      .get(video.url)
      .set('Range', 'bytes=4-7')
      .expect(206)
      .expect('Content-Type', 'video/mp4');
    expect(body.toString()).toBe('ftyp');
  });

  it('serves an unattached upload only to its uploader', async () => {
    const photo = await uploadPhoto(ana);
    await ana.api.get(photo.url).expect(200);
    await ben.api.get(photo.url).expect(404);
    await server.api.get(photo.url).expect(404);
  });

  it('accepts the media token until sign-out', async () => {
    const cleo = await server.createTestUser();
    const photo = await uploadPhoto(cleo);
    const { token } = (await cleo.api.get('/media/token')).body;
    await server.api.get(photo.url).query({ token }).expect(200);
    await server.api
      .get(photo.url)
      .query({ token: `${token.split('.')[0]}.${'0'.repeat(64)}` })
      .expect(404);
    await cleo.api.delete('/auth/session').expect(204);
    await server.api.get(photo.url).query({ token }).expect(404);
  });
});

describe('attachment', () => {
  it("refuses another user's upload", async () => {
    const photo = await uploadPhoto(ana);
    await ben.api
      .post('/posts')
      .send({ kind: 'post', mediaIds: [photo.id] })
      .expect(422);
  });

  it('refuses a video as an avatar', async () => {
    const { body: video } = await uploadFile(
      ana,
      await readFile(SAMPLE_CLIP_PATH),
    );
    await ana.api
      .put('/account/avatar')
      .send({ mediaId: video.id })
      .expect(422);
  });

  it('deletes the file of a replaced avatar', async () => {
    const [first, second] = [await uploadPhoto(ana), await uploadPhoto(ana)];
    await ana.api.put('/account/avatar').send({ mediaId: first.id });
    await ana.api.put('/account/avatar').send({ mediaId: second.id });
    expect(existsSync(mediaStore.getFilePath(`${first.id}.jpg`))).toBe(false);
  });
});

describe('retention', () => {
  it('deletes an unattached upload after seven days and keeps an attached one', async () => {
    const [unattached, attached] = [
      await uploadPhoto(ana),
      await uploadPhoto(ana),
    ];
    await createPost(ana, { mediaIds: [attached.id] });
    const listStoredFlags = () =>
      [unattached, attached].map(({ id }) =>
        existsSync(mediaStore.getFilePath(`${id}.jpg`)),
      );

    server.clock.advance(7 * DAY_MS);
    await server.runRecurringJob('deleteUnusedMedia');
    expect(listStoredFlags()).toEqual([true, true]);

    server.clock.advance(1);
    await server.runRecurringJob('deleteUnusedMedia');
    expect(listStoredFlags()).toEqual([false, true]);
  });

  it("exports a user's files until they are purged", async () => {
    const cleo = await server.createTestUser();
    await uploadPhoto(cleo);
    const [{ fileKey }] = await exportMedia(server.context, cleo.id);
    expect(existsSync(mediaStore.getFilePath(fileKey))).toBe(true);
    await purgeMedia(server.context, cleo.id);
    expect(existsSync(mediaStore.getFilePath(fileKey))).toBe(false);
  });
});
