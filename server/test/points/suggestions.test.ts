import { createPlaceId } from '@okolo/map-core/osm';
import { expect, it } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { createLongText } from '../http/inputArbitraries';
import { listItems } from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const staff = await server.createTestUser({ isStaff: true });
const extract = {
  nodes: [
    {
      id: 1,
      lat: 41.9,
      lng: 41.78,
      tags: { amenity: 'cafe', name: 'ტალღა', phone: '+995 1' },
    },
  ],
};
await importElements(server.context, extract);
const placeId = createPlaceId('node/1');
const translation = {
  kind: 'translation',
  placeId,
  language: 'de',
  name: 'Welle',
};

async function submitSuggestion(change: object) {
  const author = await server.createTestUser();
  await author.api.post('/suggestions').send(change).expect(204);
  const [{ id }] = await listItems(author, '/suggestions');
  const sendDecision = (
    decision: object = { status: 'approved' },
    user = staff,
  ) => user.api.post(`/admin/suggestions/${id}/decision`).send(decision);
  return { author, sendDecision };
}

it('awards 20 points once under concurrent approvals', async () => {
  const { author, sendDecision } = await submitSuggestion(translation);
  const responses = await Promise.all([sendDecision(), sendDecision()]);
  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  expect((await author.api.get('/points')).body.balance).toBe(25);
});

it('shows the author the reason for a rejection, and awards nothing', async () => {
  const { author, sendDecision } = await submitSuggestion(translation);
  await sendDecision({ status: 'rejected', reason: 'Misspelled' }).expect(204);
  expect(await listItems(author, '/suggestions')).toMatchObject([
    { status: 'rejected', rejectionReason: 'Misspelled' },
  ]);
  expect((await author.api.get('/points')).body.balance).toBe(5);
});

it('refuses a decision from the author', async () => {
  const { author, sendDecision } = await submitSuggestion(translation);
  expect((await sendDecision({ status: 'approved' }, author)).status).toBe(403);
});

it('keeps approved changes through a re-import', async () => {
  const changes = [
    translation,
    {
      kind: 'correction',
      placeId,
      details: { nameLocal: 'ზღვა', website: 'wave.example' },
    },
    {
      kind: 'newPlace',
      location: { lat: 41.9001, lng: 41.78 },
      details: {
        nameLocal: 'Zephyr',
        category: 'bakery',
        phone: null,
        website: null,
        hours: null,
      },
    },
  ];
  for (const change of changes) {
    await (await submitSuggestion(change)).sendDecision().expect(204);
  }
  await importElements(server.context, extract);

  expect((await server.api.get(`/places/${placeId}`)).body).toMatchObject({
    nameLocal: 'ზღვა',
    names: { de: 'Welle' },
    website: expect.stringContaining('https://wave.example'),
  });
  expect(
    (
      await server.api.get(
        '/search?query=zephyr&lat=41.9&lng=41.78&language=en',
      )
    ).body.items[0].sourceRef,
  ).toBe('manual/1');
});

it('imports new translations of a place that has an approved one', async () => {
  await (await submitSuggestion(translation)).sendDecision().expect(204);
  const [node] = extract.nodes;
  const tags = { ...node.tags, 'name:de': 'Woge', 'name:fr': 'Vague' };
  await importElements(server.context, { nodes: [{ ...node, tags }] });

  const { body } = await server.api.get(`/places/${placeId}`);
  expect(body.names).toEqual({ de: 'Welle', fr: 'Vague' });
});

it('shows a translation whose language tag was typed in another form', async () => {
  const change = { ...translation, language: 'PT_br', name: 'Onda' };
  await (await submitSuggestion(change)).sendDecision().expect(204);

  const { body } = await server.api.get(`/places/${placeId}?language=pt-BR`);
  expect(body.displayName.primary).toBe('Onda');
});

it('stores a repeated suggestion of the largest size once', async () => {
  const author = await server.createTestUser();
  const text = [...createLongText(708)];
  const takeText = (length: number) => text.splice(0, length).join('');
  const details = {
    nameLocal: takeText(120),
    phone: takeText(40),
    hours: takeText(255),
    website: `a.test/${takeText(293)}`,
  };
  const change = { kind: 'correction', placeId, details };
  await author.api.post('/suggestions').send(change).expect(204);
  await author.api.post('/suggestions').send(change).expect(204);
  expect(await listItems(author, '/suggestions')).toHaveLength(1);
});
