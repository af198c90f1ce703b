/**
 * The cost of a route is its travel time, scaled by each road's cost factor, plus penalties that
 * steer the choice without counting as time. Speeds and factors come from the importer's profiles
 * and are stored in the cells. This module has the costs that arise between two edges.
 */
import {
  Access,
  BEARING_STEP_COUNT,
  RoadClass,
  RoadFlag,
} from '../cell/format';
import { TRAVEL_MODES, type AvoidableFeature, type TravelMode } from '../types';

/** Costs are integers, so that every JavaScript engine computes the same sums. */
export const COST_PER_SECOND = 100;

interface ModeCosts {
  /** No edge costs less than travel at this speed, which makes the straight-line estimate a lower bound. */
  topSpeedKmh: number;
  /** A right turn in right-hand traffic. */
  nearSideTurnS: number;
  farSideTurnS: number;
  uturnS: number;
  /** Waiting where a more important road has priority. */
  yieldS: number;
  turnPenaltyS: number;
  uturnPenaltyS: number;
  nameChangePenaltyS: number;
  serviceRoadPenaltyS: number;
  /** For a start against the heading, or a reversal at a stop. */
  reversalPenaltyS: number;
}

// prettier-ignore
const MODE_COSTS: Record<TravelMode, ModeCosts> = {
  car:       { topSpeedKmh: 110, nearSideTurnS: 4, farSideTurnS: 8, uturnS: 20, yieldS: 4, turnPenaltyS: 2, uturnPenaltyS: 100, nameChangePenaltyS: 3, serviceRoadPenaltyS: 45, reversalPenaltyS: 120 },
  motorbike: { topSpeedKmh: 110, nearSideTurnS: 3, farSideTurnS: 7, uturnS: 12, yieldS: 4, turnPenaltyS: 2, uturnPenaltyS: 100, nameChangePenaltyS: 3, serviceRoadPenaltyS: 45, reversalPenaltyS: 100 },
  bicycle:   { topSpeedKmh: 18,  nearSideTurnS: 2, farSideTurnS: 4, uturnS: 8,  yieldS: 4, turnPenaltyS: 4, uturnPenaltyS: 20,  nameChangePenaltyS: 1, serviceRoadPenaltyS: 5,  reversalPenaltyS: 30 },
  foot:      { topSpeedKmh: 5,   nearSideTurnS: 0, farSideTurnS: 0, uturnS: 0,  yieldS: 3, turnPenaltyS: 3, uturnPenaltyS: 3,   nameChangePenaltyS: 0, serviceRoadPenaltyS: 0,  reversalPenaltyS: 0 },
};

/** Penalties by Access for entering a restricted area or passing a restricted gate. */
export const ACCESS_PENALTIES_S = [0, 600, 1800];
export const FERRY_BOARDING_S = 300;
const AVOIDED_ENTRY_PENALTY_S = 3600;
export const AVOIDED_COST_FACTOR = 5;

const STRAIGHT_LIMIT_DEGREES = 20;
const FULL_TURN_DEGREES = 80;
const SHARP_TURN_WEIGHT = 1.6;

/** Kinds of road whose penalty is paid once on entry, so that they serve the ends of a route but not as a shortcut. */
export const Zone = {
  Destination: 1,
  Private: 2,
  Service: 4,
  Ferry: 8,
  Avoided: 16,
} as const;
const ZONE_MASK_COUNT = 32;

export const FEATURE_FLAGS: Record<AvoidableFeature | 'steps', number> = {
  toll: RoadFlag.Toll,
  motorway: RoadFlag.Motorway,
  ferry: RoadFlag.Ferry,
  unpaved: RoadFlag.Unpaved,
  steps: RoadFlag.Steps,
};

export interface CostModel extends ModeCosts {
  /** Equal for equal models. */
  key: number;
  mode: TravelMode;
  modeIndex: number;
  isMotorised: boolean;
  /** A U-turn helps only to get around a restriction, and none binds a pedestrian. */
  reversesAtJunctions: boolean;
  /** Cyclists and pedestrians pay no toll. */
  relevantFlags: number;
  avoidedFlags: number;
  minimumCostPerM: number;
  /** By the change of bearing in right-hand traffic, in the unit of cost. */
  turnDurations: Int32Array;
  turnPenalties: Int32Array;
  /** By the mask of the zones entered. */
  zonePenalties: Int32Array;
}

export function getCostPerM(speedKmh: number): number {
  return (3.6 * COST_PER_SECOND) / speedKmh;
}

/** Converts a difference of two stored bearings to degrees in [-180, 180), positive to the right. */
export function getTurnDegrees(bearingChange: number): number {
  return (((bearingChange << 24) >> 24) * 360) / BEARING_STEP_COUNT;
}

function createTurnTable(
  nearSideS: number,
  farSideS: number,
  uturnS: number,
): Int32Array {
  const table = Int32Array.from(
    { length: BEARING_STEP_COUNT },
    (_, bearingChange) => {
      const degrees = getTurnDegrees(bearingChange);
      const weight =
        (Math.abs(degrees) - STRAIGHT_LIMIT_DEGREES) /
        (FULL_TURN_DEGREES - STRAIGHT_LIMIT_DEGREES);
      const clampedWeight = Math.max(0, Math.min(SHARP_TURN_WEIGHT, weight));
      return Math.round(
        clampedWeight * (degrees > 0 ? nearSideS : farSideS) * COST_PER_SECOND,
      );
    },
  );
  table[BEARING_STEP_COUNT / 2] = uturnS * COST_PER_SECOND;
  return table;
}

function createZoneTable(costs: ModeCosts): Int32Array {
  const penaltiesS = [
    [Zone.Destination, ACCESS_PENALTIES_S[Access.Destination]],
    [
      Zone.Private,
      ACCESS_PENALTIES_S[Access.Private] -
        ACCESS_PENALTIES_S[Access.Destination],
    ],
    [Zone.Service, costs.serviceRoadPenaltyS],
    [Zone.Avoided, AVOIDED_ENTRY_PENALTY_S],
  ];
  return Int32Array.from({ length: ZONE_MASK_COUNT }, (_, zones) =>
    penaltiesS.reduce(
      (sum, [zone, penaltyS]) =>
        sum + (zones & zone ? penaltyS * COST_PER_SECOND : 0),
      0,
    ),
  );
}

export function getZones(
  model: CostModel,
  roadClass: number,
  flags: number,
  access: number,
): number {
  return (
    (access >= Access.Destination ? Zone.Destination : 0) |
    (access >= Access.Private ? Zone.Private : 0) |
    (roadClass === RoadClass.Service || roadClass === RoadClass.Driveway
      ? Zone.Service
      : 0) |
    (flags & RoadFlag.Ferry ? Zone.Ferry : 0) |
    (flags & model.avoidedFlags ? Zone.Avoided : 0)
  );
}

const modelsByKey = new Map<number, CostModel>();

/** Avoiding a feature only raises costs, so a mode's landmark tables remain lower bounds. */
export function getCostModel(
  mode: TravelMode,
  avoid: AvoidableFeature[] = [],
): CostModel {
  const modeIndex = TRAVEL_MODES.indexOf(mode);
  const isMotorised = mode === 'car' || mode === 'motorbike';
  const relevantFlags = isMotorised ? ~0 : ~RoadFlag.Toll;
  const avoidedFlags =
    avoid.reduce((flags, feature) => flags | FEATURE_FLAGS[feature], 0) &
    relevantFlags;
  const key = avoidedFlags * TRAVEL_MODES.length + modeIndex;
  const costs = MODE_COSTS[mode];
  const model = modelsByKey.get(key) ?? {
    ...costs,
    key,
    mode,
    modeIndex,
    isMotorised,
    reversesAtJunctions: mode !== 'foot',
    relevantFlags,
    avoidedFlags,
    minimumCostPerM: getCostPerM(costs.topSpeedKmh),
    turnDurations: createTurnTable(
      costs.nearSideTurnS,
      costs.farSideTurnS,
      costs.uturnS,
    ),
    turnPenalties: createTurnTable(
      costs.turnPenaltyS,
      costs.turnPenaltyS,
      costs.uturnPenaltyS,
    ),
    zonePenalties: createZoneTable(costs),
  };
  modelsByKey.set(key, model);
  return model;
}
