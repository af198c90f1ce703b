import { QueryClient } from '@tanstack/react-query';
import { InMemoryFileStore } from '../../dev/standIns/offline/InMemoryFileStore';
import { hasMediaFile, storeMediaFile } from '../offline/mediaFiles';
import { ApiError } from './apiError';
import { httpClient } from './httpClient';
import { postHandler } from './postDelivery';
import { EMPTY_DRAFT, usePostDraftStore } from './postDraft';

async function createDelivery(mediaIds) {
  const fileStore = new InMemoryFileStore({
    fetchFile: async () => new Response('photo'),
  });
  const pickedFile = {
    kind: 'image',
    uri: 'file:///picked.jpg',
    width: 4,
    height: 3,
    sizeBytes: 5,
  };
  const files = [
    await storeMediaFile(fileStore, 'ana', pickedFile),
    await storeMediaFile(fileStore, 'ana', pickedFile),
  ];
  jest
    .spyOn(fileStore, 'getFileUri')
    .mockImplementation(path => `file://${path}`);
  let uploadCount = 0;
  httpClient.defaults.adapter = async config => ({
    status: 200,
    data: { id: `new-${++uploadCount}` },
    config,
  });
  const payload = {
    draft: { ...EMPTY_DRAFT, files },
    request: { kind: 'post', text: 'Hi' },
    mediaIds,
  };
  const context = {
    api: { post: jest.fn() },
    queryClient: new QueryClient(),
    platform: { fileStore, createUploadBody: async () => 'body' },
    savePayload: jest.fn(),
  };
  return {
    files,
    context,
    send: () => postHandler.send({ id: 'item-1', payload }, context),
    discard: () => postHandler.discard(payload, context),
    listStoredFlags: () =>
      Promise.all(files.map(file => hasMediaFile(fileStore, file))),
  };
}

it('uploads only the remaining files, and then deletes the local copies', async () => {
  const { context, send, listStoredFlags } = await createDelivery(['old-1']);
  await send();
  expect(context.api.post.mock.calls).toEqual([
    [
      '/posts',
      {
        body: { kind: 'post', text: 'Hi', mediaIds: ['old-1', 'new-1'] },
        idempotencyKey: 'item-1',
      },
    ],
  ]);
  expect(await listStoredFlags()).toEqual([false, false]);
});

it('uploads again when the server has deleted the earlier uploads', async () => {
  const { context, send } = await createDelivery(['old-1', 'old-2']);
  context.api.post.mockRejectedValueOnce(
    new ApiError(422, 'media_unavailable', 'deleted'),
  );
  await send();
  expect(context.api.post.mock.lastCall[1].body.mediaIds).toEqual([
    'new-1',
    'new-2',
  ]);
});

it('keeps the files and records the uploads when publishing fails', async () => {
  const { context, send, listStoredFlags } = await createDelivery([]);
  context.api.post.mockRejectedValueOnce(
    new ApiError(0, 'network_error', 'offline'),
  );
  await expect(send()).rejects.toThrow('offline');
  expect(context.savePayload.mock.lastCall[0].mediaIds).toEqual([
    'new-1',
    'new-2',
  ]);
  expect(await listStoredFlags()).toEqual([true, true]);
});

it('keeps a discarded file that is back in the composer', async () => {
  const { files, discard, listStoredFlags } = await createDelivery([]);
  usePostDraftStore.setState({ files: [files[0]] });
  await discard();
  expect(await listStoredFlags()).toEqual([true, false]);
});
