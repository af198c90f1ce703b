import { createPlaceId } from '@okolo/map-core/osm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { routes } from '../../src/features';
import type { Route } from '../../src/http/route';
import { uploadPhoto } from '../support/social';
import { startTestServer } from '../support/testServer';
import {
  createExtremeArbitrary,
  createMutationArbitrary,
} from './inputArbitraries';

// A longer search: INPUT_SEED=7 INPUT_CASE_COUNT=100 npm test -- invalidInput
const SEED = Number(process.env.INPUT_SEED ?? 1);
/** Per operation, once for extreme valid inputs and once for invalid ones. */
const CASE_COUNT = Number(process.env.INPUT_CASE_COUNT ?? 6);

/** Entities are created before they are read, and deleted last. */
const METHOD_ORDER = ['post', 'put', 'patch', 'get', 'delete'];
const INPUT_PARTS = ['params', 'query', 'body'] as const;

type Input = Partial<Record<(typeof INPUT_PARTS)[number], unknown>>;

const server = await startTestServer();
const callers = {
  user: await server.createTestUser(),
  staff: await server.createTestUser({ isStaff: true }),
};

// Zero is among the generated coordinates, so some requests find this data.
await importElements(server.context, {
  nodes: [
    { id: 1, lat: 0, lng: 0, tags: { amenity: 'cafe', name: 'Cafe' } },
    { id: 2, lat: 0.001, lng: 0.001 },
  ],
  ways: [
    {
      id: 1,
      nodeIds: [1, 2],
      tags: { highway: 'residential', name: 'Main Street' },
    },
  ],
});

/** `source` is the operation that returned the id, or the name of a fixture. */
const storedIds = [
  { source: 'user', id: callers.user.id },
  { source: 'user', id: (await server.createTestUser()).id },
  { source: 'place', id: createPlaceId('node/1') },
  { source: 'media', id: (await uploadPhoto(callers.user)).id },
];

function listIds(fieldName: string) {
  const entityName = fieldName.replace(/Ids?$/, '').toLowerCase();
  const matches = storedIds.filter(({ source }) =>
    source.toLowerCase().endsWith(entityName),
  );
  return (matches.length > 0 ? matches : storedIds).map(({ id }) => id);
}

function generateInputs(route: Route): Input[] {
  const parts = INPUT_PARTS.filter(part => route[part]);
  const arbitraries = parts.map(part => [
    part,
    createExtremeArbitrary(route[part]!, listIds),
  ]);
  const countRejectedParts = (input: Input) =>
    parts.filter(part => !route[part]!.safeParse(input[part]).success).length;

  const extremeInputs = fc
    .sample(fc.record<Input>(Object.fromEntries(arbitraries)), {
      seed: SEED,
      numRuns: CASE_COUNT * 10,
      unbiased: true,
    })
    .map(input => ({ input, rejectedCount: countRejectedParts(input) }))
    .sort((first, second) => first.rejectedCount - second.rejectedCount)
    .slice(0, CASE_COUNT)
    .map(({ input }) => input);
  const invalidInputs = fc.sample(
    fc.constantFrom(...extremeInputs).chain(createMutationArbitrary),
    { seed: SEED, numRuns: CASE_COUNT, unbiased: true },
  );
  return [...extremeInputs, ...invalidInputs.map(input => Object(input))];
}

function encodeValue(value: unknown) {
  // The round trip replaces an unpaired surrogate, which a URL cannot hold.
  const text = Buffer.from(String(value).slice(0, 2000)).toString();
  return encodeURIComponent(text);
}

function createUrl(route: Route, { params, query }: Input) {
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeValue(Object(params)[name]),
  );
  const pairs = Object.entries(Object(query)).flatMap(([name, values]) =>
    [values ?? []].flat().map(value => `${name}=${encodeValue(value)}`),
  );
  return `${server.url}${path}?${pairs.join('&')}`;
}

/** Most requests come from a caller whom the route admits, since the others stop at the access check. */
function selectToken(route: Route, inputIndex: number) {
  const { user, staff } = callers;
  const mainCaller = route.access === 'staff' ? staff : user;
  const otherCaller = route.access === 'staff' ? user : staff;
  const rotation = [mainCaller, mainCaller, otherCaller, mainCaller, null];
  return rotation[inputIndex % rotation.length]?.token;
}

/** Returns a description of the request when it fails with a 5xx status that `route` does not declare. */
async function sendInput(route: Route, input: Input, inputIndex: number) {
  const token = selectToken(route, inputIndex);
  const response = await fetch(createUrl(route, input), {
    method: route.method.toUpperCase(),
    redirect: 'manual',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(inputIndex % 2 === 1 && { 'Idempotency-Key': `input-${inputIndex}` }),
    },
    body: route.body && JSON.stringify(input.body),
  });
  const text = await response.text();
  const { status } = response;
  const id = status === 200 && route.response && JSON.parse(text)?.id;
  return {
    id: route.method === 'post' && token === callers.user.token && id,
    failure:
      status >= 500 &&
      !route.errors?.[status] &&
      `${status} for ${JSON.stringify(input).slice(0, 1000)}`,
  };
}

/** An operation may end a session or delete an account. */
async function replaceSignedOutCallers() {
  for (const role of ['user', 'staff'] as const) {
    if (!(await callers[role].api.get('/account')).ok) {
      callers[role] = await server.createTestUser({
        isStaff: role === 'staff',
      });
    }
  }
}

const routesWithInput = routes
  .filter(route => INPUT_PARTS.some(part => route[part]))
  .sort(
    (first, second) =>
      METHOD_ORDER.indexOf(first.method) -
        METHOD_ORDER.indexOf(second.method) ||
      Number(Boolean(first.params)) - Number(Boolean(second.params)),
  );

it.for(routesWithInput)(
  '$operationId answers extreme and invalid input without a server error',
  async route => {
    const results = await Promise.all(
      generateInputs(route).map((input, inputIndex) =>
        sendInput(route, input, inputIndex),
      ),
    );
    for (const { id } of results.filter(result => result.id).slice(0, 3)) {
      storedIds.push({ source: route.operationId, id });
    }
    if (route.method !== 'get') {
      await replaceSignedOutCallers();
    }

    expect(results.flatMap(({ failure }) => failure || [])).toEqual([]);
  },
);

it('searches around a coordinate whose square underflows', async () => {
  const response = await server.api.get('/search?query=cafe&lat=1e-200&lng=0');
  expect(response.status).toBe(200);
});
