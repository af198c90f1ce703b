import { z } from 'zod';
import { latLngSchema } from '../../http/commonSchemas';
import { categorySchema } from '../places/schemas';

export const businessParamsSchema = z.object({
  businessId: z.uuid().toLowerCase(),
});

export const businessSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    category: categorySchema,
    placeId: z.uuid().nullable().describe('Null until a claim is approved'),
    location: latLngSchema
      .nullable()
      .describe('The location of the claimed place'),
    acceptsPoints: z.boolean(),
    isHotel: z.boolean(),
  })
  .meta({ id: 'BusinessSummary' });
export type BusinessSummary = z.infer<typeof businessSummarySchema>;
