import {
  AVOIDABLE_FEATURES,
  MANEUVER_TYPES,
  MAXIMUM_ALTERNATIVE_COUNT,
  MAXIMUM_WAYPOINT_COUNT,
  ROUTE_FEATURES,
  SIDES,
  TRAVEL_MODES,
  TURN_DIRECTIONS,
} from '@okolo/map-core/routing';
import { z } from 'zod';
import {
  languageTagSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/commonSchemas';
import { namesSchema } from '../places/schemas';

export const travelModeSchema = z.enum(TRAVEL_MODES).meta({ id: 'TravelMode' });

export const summariesRequestSchema = z.object({
  waypoints: z
    .array(
      z.object({
        lat: latitudeSchema,
        lng: longitudeSchema,
        heading: z.number().min(0).max(360).optional(),
      }),
    )
    .min(2)
    .max(MAXIMUM_WAYPOINT_COUNT),
  avoid: z
    .array(z.enum(AVOIDABLE_FEATURES))
    .max(AVOIDABLE_FEATURES.length)
    .optional(),
});

export const routeRequestSchema = summariesRequestSchema.extend({
  mode: travelModeSchema,
  language: languageTagSchema
    .default('en')
    .meta({ description: 'The language of `displayName` in the steps.' }),
  alternativeCount: z.int().min(0).max(MAXIMUM_ALTERNATIVE_COUNT).default(0),
});

const turnDirectionSchema = z
  .enum(TURN_DIRECTIONS)
  .meta({ id: 'TurnDirection' });

const roadNameSchema = z
  .object({
    nameLocal: z.string(),
    names: namesSchema,
    countryCode: z.string().nullish(),
  })
  .meta({ id: 'RoadName' });

const measuresShape = { distanceM: z.number(), durationS: z.number() };
const rangeShape = { startIndex: z.int(), endIndex: z.int() };

const stepSchema = z
  .object({
    maneuver: z.object({
      type: z.enum(MANEUVER_TYPES),
      direction: turnDirectionSchema,
      bearing: z.number(),
      roundaboutExit: z.int().nullable(),
    }),
    geometryIndex: z.int(),
    ...measuresShape,
    street: roadNameSchema.nullable(),
    displayName: z
      .object({ primary: z.string(), secondary: z.string().nullable() })
      .nullable(),
    ref: z.string().nullable(),
    destinations: z.array(roadNameSchema),
    exitNumber: z.string().nullable(),
    lanes: z.array(
      z.object({
        directions: z.array(turnDirectionSchema),
        activeDirection: turnDirectionSchema.nullable(),
      }),
    ),
    drivingSide: z.enum(SIDES),
  })
  .meta({ id: 'RouteStep' });

const routeSchema = z
  .object({
    ...measuresShape,
    polyline: z
      .string()
      .meta({ description: 'An encoded polyline with five decimal places.' }),
    steps: z.array(stepSchema),
    legs: z.array(z.object({ ...measuresShape, firstStepIndex: z.int() })),
    via: z
      .object({ street: roadNameSchema.nullable(), ref: z.string().nullable() })
      .nullable(),
    speedLimits: z.array(z.object({ ...rangeShape, speedLimitKmh: z.int() })),
    tunnels: z.array(z.object(rangeShape)),
    features: z.array(z.enum(ROUTE_FEATURES)),
  })
  .meta({ id: 'Route' });

export const routesResponseSchema = z.object({ routes: z.array(routeSchema) });

const summarySchema = z.object(measuresShape).nullable();

export const summariesResponseSchema = z
  .object({
    car: summarySchema,
    motorbike: summarySchema,
    bicycle: summarySchema,
    foot: summarySchema,
  })
  .meta({ id: 'RouteSummaries' });
