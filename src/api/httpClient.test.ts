import { AxiosError } from 'axios';
import { useSessionStore } from '../auth/sessionStore';
import { getErrorMessage } from './apiError';
import { api, httpClient } from './httpClient';

function stubResponses(...responses) {
  const requests = [];
  httpClient.defaults.adapter = async config => {
    const response = responses[requests.push(config) - 1];
    if (response === 'timeout') {
      throw new AxiosError('timeout exceeded', 'ETIMEDOUT', config);
    }
    if (response.status >= 400) {
      throw new AxiosError(
        'request failed',
        'ERR_BAD_REQUEST',
        config,
        null,
        response,
      );
    }
    return { ...response, config };
  };
  return requests;
}

beforeEach(() =>
  useSessionStore.setState({ token: 'token', hasExpired: false }),
);

it('retries a timed-out write once with the same idempotency key', async () => {
  const requests = stubResponses('timeout', {
    status: 200,
    data: { awardedPoints: 5 },
  });
  await expect(api.post('/points/check-in')).resolves.toEqual({
    awardedPoints: 5,
  });
  expect(requests[1].headers['Idempotency-Key']).toBe(
    requests[0].headers['Idempotency-Key'],
  );
});

it('reports a timeout after the retry', async () => {
  stubResponses('timeout', 'timeout');
  await expect(api.get('/account')).rejects.toMatchObject({ code: 'timeout' });
});

it('encodes path parameters', async () => {
  const requests = stubResponses({ status: 200, data: {} });
  await api.get('/usernames/{username}', { params: { username: 'a/b?' } });
  expect(requests[0].url).toBe('/usernames/a%2Fb%3F');
});

it('expires the session when the server rejects the token', async () => {
  stubResponses({ status: 401, data: { code: 'unauthenticated' } });
  await api.get('/account').catch(() => {});
  expect(useSessionStore.getState()).toEqual({ token: null, hasExpired: true });
});

it('names the retry time of a 429', async () => {
  stubResponses({
    status: 429,
    data: { code: 'rate_limited', retryAfterS: 130 },
  });
  expect(await api.get('/account').catch(getErrorMessage)).toBe(
    'Too many attempts. Try again in 3 min.',
  );
});

it("translates a code from a feature's namespace", async () => {
  stubResponses({ status: 409, data: { code: 'username_taken' } });
  expect(await api.get('/account').catch(getErrorMessage)).toBe(
    'This username is taken',
  );
});
