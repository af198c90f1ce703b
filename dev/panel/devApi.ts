import type { LatLng } from '@okolo/map-core/geo';
import type { ResponseBody } from '../../src/api/httpClient';
import type { Account } from '../../src/auth/sessionStore';

export interface DevState {
  testLogins: { username: string; role: string; address: string }[];
  messages: { to: string; text: string; code: string | null }[];
  clockOffsetMs: number;
}

async function callDevRoute(
  method: string,
  path: string,
  body?: object,
): Promise<Response> {
  return fetch(`${import.meta.env.API_URL}/dev/${path}`, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
}

export async function fetchDevState(): Promise<DevState> {
  return (await callDevRoute('GET', 'state')).json();
}

export async function createTestSession(
  username: string,
): Promise<{ token: string; account: Account }> {
  return (await callDevRoute('POST', 'sessions', { username })).json();
}

export async function moveServerClock(offsetMs: number): Promise<void> {
  await callDevRoute('PUT', 'clock', { offsetMs });
}

/** Also runs the recurring jobs, as the passed time would have. */
export async function setServerClockOffset(offsetMs: number): Promise<void> {
  await moveServerClock(offsetMs);
  await callDevRoute('POST', 'recurring-jobs');
}

/** A point in each imported region, labelled with its country. */
export async function fetchRegions(): Promise<
  { label: string; center: LatLng }[]
> {
  const response = await fetch(
    `${import.meta.env.API_URL}/countries?language=en`,
  );
  const { items }: ResponseBody<'listCountries'> = await response.json();
  return items.flatMap(country =>
    country.regions.map(({ center }) => ({
      label: country.names.en ?? country.code,
      center,
    })),
  );
}
