import { offsetPoint } from '@okolo/map-core/geo';
import { createLocalRouter } from '@okolo/map-core/routing';
import { describe, expect, it } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { routesResponseSchema } from '../../src/features/routing/schemas';
import { listRoadCells } from '../../src/features/routing/service';
import { createChunkTestDatabase } from '../support/offlineDatabase';
import { startTestServer } from '../support/testServer';
import { AsciiMap, GEORGIA } from './asciiMap';

describe('POST /routes', async () => {
  const server = await startTestServer();
  const map = new AsciiMap(server, {
    grid: 'a-------------------b--------------------c',
    ways: {
      ab: { name: 'რუსთაველის გამზირი', 'name:en': 'Rustaveli Avenue' },
      bc: { highway: 'footway' },
    },
  });
  await importElements(server.context, map.getElements());
  const { a, b, c } = map.points;

  it('names streets in every language, and for display in the requested one', async () => {
    const { body } = await server.api
      .post('/routes')
      .send({ mode: 'car', waypoints: [a, b], language: 'en' })
      .expect(200);
    expect(body.routes[0].steps[0]).toMatchObject({
      street: {
        nameLocal: 'რუსთაველის გამზირი',
        names: { en: 'Rustaveli Avenue' },
        countryCode: 'GE',
      },
      displayName: {
        primary: 'Rustaveli Avenue',
        secondary: 'რუსთაველის გამზირი',
      },
    });
  });

  it('responds with exactly the documented fields', async () => {
    const { body } = await server.api
      .post('/routes')
      .send({ mode: 'foot', waypoints: [a, c], language: 'en' })
      .expect(200);
    expect(routesResponseSchema.parse(body)).toEqual(body);
  });

  it.each([
    ['an unknown mode', { mode: 'horse' }],
    ['one waypoint', { waypoints: [a] }],
    ['six stops', { waypoints: [a, b, a, b, a, b, a, b] }],
    ['a latitude beyond the pole', { waypoints: [a, { lat: 91, lng: 0 }] }],
    ['a negative heading', { waypoints: [{ ...a, heading: -1 }, b] }],
    ['three alternatives', { alternativeCount: 3 }],
    ['an unknown feature to avoid', { avoid: ['hills'] }],
  ])('returns 400 for %s', async (_, override) => {
    await server.api
      .post('/routes')
      .send({ mode: 'car', waypoints: [a, b], ...override })
      .expect(400);
  });

  it.each([
    { lat: 90, lng: 0 },
    { lat: -90, lng: 180 },
    { lat: 0, lng: -180 },
  ])('returns 422 for a waypoint at %o', async point => {
    const { body } = await server.api
      .post('/routes')
      .send({ mode: 'car', waypoints: [a, point] })
      .expect(422);
    expect(body.code).toBe('waypoint_far_from_road');
  });

  it('answers concurrent requests independently', async () => {
    const paths = await Promise.all(
      ['ab', 'ba', 'ac', 'cb', 'ca', 'bc'].map(waypoints =>
        map.getPath('foot', waypoints),
      ),
    );
    expect(paths).toEqual(['ab', 'ba', 'abc', 'cb', 'cba', 'bc']);
  });

  it('summarises every mode, with null where there is no route', async () => {
    const { body } = await server.api
      .post('/routes/summaries')
      .send({ waypoints: [a, c] })
      .expect(200);
    expect(body).toMatchObject({
      car: null,
      motorbike: null,
      foot: {
        distanceM: expect.closeTo(2050, -1),
        durationS: expect.closeTo(1476, -1),
      },
    });
  });

  it('gives the route that downloaded maps give', async () => {
    const router = createLocalRouter(
      await createChunkTestDatabase(server.context),
    );
    const { routes } = await router.computeRoutes({
      mode: 'bicycle',
      waypoints: [a, c],
    });
    expect(await map.getRoute('bicycle', 'ac')).toMatchObject(routes[0]);
  });
});

describe('imports', async () => {
  const server = await startTestServer();
  const grid = `
    a-------b-------c-------d
            e-------f`;

  it('reach a running server', async () => {
    const createMap = (access: string) =>
      new AsciiMap(server, {
        grid,
        ways: { ab: {}, bc: { access }, cd: {}, befc: {} },
      });
    await importElements(server.context, createMap('yes').getElements());
    expect(await createMap('yes').getPath('car', 'ad')).toBe('abcd');

    await importElements(server.context, createMap('no').getElements());
    expect(await createMap('no').getPath('car', 'ad')).toBe('abefcd');
  });

  it('of overlapping clipped regions give the cells of one whole import', async () => {
    const map = new AsciiMap(server, {
      grid,
      ways: { abcd: {}, befc: {} },
      location: offsetPoint(GEORGIA, 0, -50_000),
    });
    const { nodes, ways } = map.getElements();
    const clipTo = (names: string) => ({
      ways,
      nodes: nodes.filter(node =>
        names.includes(String.fromCharCode(node.id - 1)),
      ),
    });
    const listCells = () => listRoadCells(server.context, [40, 40, 45, 45]);
    await importElements(server.context, { nodes, ways });
    const expected = await listCells();

    await importElements(server.context, clipTo('abce'));
    expect(await map.getPath('car', 'ad')).toBe('abc');
    await importElements(server.context, clipTo('bcdf'), 'east');

    expect(await map.getPath('car', 'ad')).toBe('abcd');
    expect(await listCells()).toEqual(expected);
  });
});
