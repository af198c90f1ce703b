import { z } from 'zod';
import { latLngSchema } from '../../http/commonSchemas';

const bboxSchema = z.array(z.number()).length(4).meta({
  description:
    'West, south, east, north. West exceeds east across the antimeridian.',
});

export const countrySchema = z
  .object({
    code: z.string().meta({ description: 'ISO 3166-1 alpha-2' }),
    nameLocal: z.string(),
    names: z.record(z.string(), z.string()),
    center: latLngSchema,
    bbox: bboxSchema,
    /** The imported areas in the country, the largest first. `center` is where the data is densest. */
    regions: z.array(z.object({ center: latLngSchema, bbox: bboxSchema })),
    hasData: z.boolean(),
  })
  .meta({ id: 'Country' });

export type Country = z.infer<typeof countrySchema>;
