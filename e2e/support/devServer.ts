import { randomUUID } from 'node:crypto';
import { API_URL } from './environment';

/** Calls the API and returns the parsed body. Throws on an error status. */
export async function callApi(
  method: string,
  path: string,
  body?: object,
  token?: string,
) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

export interface TestUserOptions {
  /** A seeded username, such as `nino`, signs in as that person. */
  username?: string;
  displayName?: string;
  isStaff?: boolean;
  grantedConsents?: string[];
}

export async function createTestUser(options: TestUserOptions = {}) {
  const { token, account } = await callApi('POST', '/dev/sessions', {
    username: `user-${randomUUID().slice(0, 8)}`,
    grantedConsents: ['location'],
    ...options,
  });
  return {
    token,
    account,
    callApi: (method: string, path: string, body?: object) =>
      callApi(method, path, body, token),
  };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export async function getLatestCode(address: string): Promise<string> {
  const { messages } = await callApi('GET', '/dev/state');
  return messages.find(message => message.to === address).code;
}
