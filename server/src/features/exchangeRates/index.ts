import type { Feature } from '../../feature';
import { exchangeRateRoutes } from './routes';

export const exchangeRatesFeature: Feature = { routes: exchangeRateRoutes };
