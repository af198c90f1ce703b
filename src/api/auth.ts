import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { beginSession, enterAccount } from '../auth/session';
import { useLanguage } from '../config/settings';
import { usePlatform } from '../platform';
import { api, type RequestBody, type Schema } from './httpClient';

export type SignInChannel = Schema<'SignInChannel'>;

export interface Recipient {
  channel: SignInChannel;
  address: string;
}

const meta = { isErrorShownInline: true };

export function useSignInChannels(): SignInChannel[] {
  const { data } = useQuery({
    queryKey: ['signInChannels'],
    queryFn: ({ signal }) => api.get('/auth/channels', { signal }),
  });
  return data?.items ?? ['email'];
}

export function useRequestCode(): UseMutationResult<
  { address: string },
  Error,
  Recipient
> {
  const language = useLanguage();
  return useMutation({
    meta,
    mutationFn: recipient =>
      api.post('/auth/request', { body: { ...recipient, language } }),
  });
}

export function useVerifyCode(
  recipient: Recipient,
): UseMutationResult<void, Error, string> {
  const platform = usePlatform();
  const deviceName = `${platform.deviceInfo.model} · ${platform.deviceInfo.system}`;
  return useMutation({
    meta,
    async mutationFn(code) {
      const { token, account } = await api.post('/auth/verify', {
        body: { ...recipient, code, deviceName },
      });
      await beginSession(platform, token, account);
    },
  });
}

/** `username` is null while the input is not a valid username. */
export function useUsernameAvailability(
  username: string | null,
): UseQueryResult<{ isAvailable: boolean }> {
  return useQuery({
    queryKey: ['usernameAvailability', username],
    queryFn: ({ signal }) =>
      api.get('/usernames/{username}', {
        params: { username: username ?? '' },
        signal,
      }),
    enabled: username !== null,
    gcTime: 0,
  });
}

export function useSignUp(): UseMutationResult<
  void,
  Error,
  RequestBody<'createAccount'>
> {
  const platform = usePlatform();
  return useMutation({
    meta,
    async mutationFn(body) {
      const account = await api.post('/account', { body });
      if (body.grantedConsents?.includes('location')) {
        await platform.locationProvider.requestPermission();
      }
      await enterAccount(platform, account);
    },
  });
}
