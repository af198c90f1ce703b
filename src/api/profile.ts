import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { updateStoredAccount } from '../auth/sessionStore';
import { usePlatform } from '../platform';
import type { LocalMedia } from '../platform/media';
import { api } from './httpClient';
import { uploadMedia } from './media';

/** The user's name and avatar are also part of each of their posts. */
function refreshProfile(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: ['posts'] });
  return queryClient.invalidateQueries({ queryKey: ['people'] });
}

export function useUpdateProfile(): UseMutationResult<
  void,
  Error,
  { displayName: string; bio: string }
> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: async body =>
      updateStoredAccount(await api.patch('/account', { body })),
    onSuccess: () => refreshProfile(queryClient),
  });
}

/** Null removes the avatar. */
export function useSetAvatar(): UseMutationResult<
  void,
  Error,
  LocalMedia | null
> {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(file) {
      const mediaId = file && (await uploadMedia(platform, file)).id;
      await api.put('/account/avatar', { body: { mediaId } });
    },
    onSuccess: () => refreshProfile(queryClient),
  });
}
