import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { DAY_MS } from '../../src/clock';
import { importExchangeRates } from '../../src/features/exchangeRates/service';
import { createListing, listTitles, NEAR_CENTER } from '../support/market';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const user = await server.createTestUser();
const RATES_JSON = '{"base":"EUR","rates":{"GEL":3}}';

async function importText(text: string) {
  const filePath = path.join(
    server.context.config.DATA_DIRECTORY,
    'rates.json',
  );
  await writeFile(filePath, text);
  return importExchangeRates(server.context, filePath);
}

async function getRates() {
  return (await server.api.get('/exchange-rates')).body.rates;
}

beforeEach(async () => {
  await server.context.database.deleteFrom('exchangeRates').execute();
});

it('replaces the rates with those of a URL', async () => {
  await importText('{"base":"USD","rates":{"JPY":150}}');
  const source = createServer((_, response) => response.end(RATES_JSON)).listen(
    0,
    '127.0.0.1',
  );
  onTestFinished(() => source.close().closeAllConnections());
  await once(source, 'listening');
  await importExchangeRates(
    server.context,
    `http://127.0.0.1:${(source.address() as AddressInfo).port}/latest`,
  );
  expect(await getRates()).toEqual({ EUR: 1, GEL: 3 });
});

it.each([
  '<html>',
  '{"base":"EUR","rates":{}}',
  '{"base":"EUR","rates":{"GEL":0}}',
  '{"base":"EUR","date":"2020-01-01","rates":{"GEL":2}}',
])('keeps the rates when the file is %s', async text => {
  await importText(RATES_JSON);
  await expect(importText(text)).rejects.toThrow('Nothing was changed');
  expect(await getRates()).toEqual({ EUR: 1, GEL: 3 });
});

it('converts price bounds only when there are rates', async () => {
  for (const [amount, currency] of [
    ['120.50', 'EUR'],
    ['120.51', 'EUR'],
    ['330', 'GEL'],
    ['110', 'GEL'],
    ['110', 'USD'],
  ]) {
    await createListing(user, {
      title: `${amount} ${currency}`,
      price: { amount, currency },
    });
  }
  const searchPath = `/listings?kind=item&${NEAR_CENTER}&minimumPrice=100&maximumPrice=120.50&currency=EUR`;
  expect(await listTitles(user, searchPath)).toEqual(['120.50 EUR']);
  await importText(RATES_JSON);
  expect((await listTitles(user, searchPath)).sort()).toEqual([
    '120.50 EUR',
    '330 GEL',
  ]);
});

it('returns 400 for a price bound without a currency', async () => {
  await user.api
    .get(`/listings?kind=item&${NEAR_CENTER}&minimumPrice=100`)
    .expect(400);
});

it('stops serving rates after 30 days', async () => {
  await importText(RATES_JSON);
  server.clock.advance(30 * DAY_MS);
  expect(await getRates()).toEqual({});
});
