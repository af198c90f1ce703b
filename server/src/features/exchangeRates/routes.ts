import { defineRoute, type Route } from '../../http/route';
import { exchangeRatesSchema } from './schemas';
import { getExchangeRates } from './service';

export const exchangeRateRoutes: Route[] = [
  defineRoute({
    operationId: 'getExchangeRates',
    summary: 'Returns the imported exchange rates, for approximate amounts',
    method: 'get',
    path: '/exchange-rates',
    access: 'public',
    response: exchangeRatesSchema,
    handle: ({ context }) => getExchangeRates(context),
  }),
];
