import { MAXIMUM_AREA_BBOX_COUNT } from '@okolo/map-core/chunks';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../http/commonSchemas';

const bboxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(
    ([, south, , north]) => south <= north,
    'south must not exceed north',
  );

export const areaSchema = z.object({
  bboxes: z.array(bboxSchema).min(1).max(MAXIMUM_AREA_BBOX_COUNT),
});

export const manifestSchema = z
  .object({
    formatVersion: z.int(),
    chunks: z.array(
      z.object({
        id: z.string(),
        url: z.string(),
        sha256: z.string(),
        sizeBytes: z.int(),
        unpackedSizeBytes: z.int(),
      }),
    ),
  })
  .meta({ id: 'OfflineManifest' });

export const chunkParamsSchema = z.object({
  sha256: z.string().regex(/^[0-9a-f]{64}$/, 'must be a hexadecimal SHA-256'),
});
