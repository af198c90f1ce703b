import { z } from 'zod';

const MINIMUM_RATE = 1e-12;
const MAXIMUM_RATE = 1e12;

/** Each rate is the price of one unit of `base`. */
export const rateFileSchema = z.object({
  base: z.string().regex(/^[A-Z]{3}$/),
  date: z.iso.date().optional(),
  timestamp: z.int().min(0).max(1e11).optional(),
  rates: z
    .record(z.string(), z.number().min(MINIMUM_RATE).max(MAXIMUM_RATE))
    .refine(rates => Object.keys(rates).length > 0, 'must not be empty'),
});

export const exchangeRatesSchema = z
  .object({
    rates: z
      .record(z.string(), z.number())
      .describe(
        'Units of each currency per unit of a common base. Empty without a recent import.',
      ),
  })
  .meta({ id: 'ExchangeRates' });
export type ExchangeRates = z.infer<typeof exchangeRatesSchema>;
