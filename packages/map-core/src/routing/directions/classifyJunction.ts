/**
 * Decides whether a junction needs an instruction. It needs none when a traveller who was told
 * nothing would follow the route anyway: a bend, a change of name, or a side street passing by.
 */
import { RoadClass, RoadFlag } from '../cell/format';
import type { CostModel } from '../graph/costModel';
import type { Maneuver, TurnDirection } from '../types';
import {
  getTurnDirection,
  isLabelled,
  isSameRoad,
  type Branch,
  type Junction,
} from './junction';

/** Up to this angle a road leads ahead. */
const AHEAD_DEGREES = 45;
/** Of two roads ahead, one within the first angle is the obvious one if the other is beyond the second. */
const STRAIGHT_DEGREES = 15;
const DIVERGING_DEGREES = 30;

export type Instruction = Pick<Maneuver, 'type' | 'direction'>;

function isLink({ flags }: { flags: number }): boolean {
  return (flags & RoadFlag.Link) !== 0;
}

function isHighway({ roadClass }: { roadClass: number }): boolean {
  return roadClass <= RoadClass.Trunk;
}

function isAhead({ degrees }: { degrees: number }): boolean {
  return Math.abs(degrees) <= AHEAD_DEGREES;
}

/** Whether a traveller could take `branch` for the way on. A driveway beside a street is not such a road. */
function isSignificant(
  branch: Branch,
  { from, to }: Junction,
  model: CostModel,
): boolean {
  const routeClass = Math.max(from.roadClass, to.roadClass);
  if (branch.isPrivate || branch.roadClass === RoadClass.Driveway) {
    return (
      routeClass === RoadClass.Driveway || routeClass === RoadClass.Service
    );
  }
  return (
    !model.isMotorised ||
    branch.roadClass <= Math.max(routeClass, RoadClass.Street)
  );
}

/** Whether the route clearly continues the approach, although `rival` also leads ahead. */
function isObviousAgainst(
  rival: Branch,
  { from, to, degrees }: Junction,
): boolean {
  if (isLink(rival) !== isLink(to) && !isLink(from)) {
    return isLink(rival);
  }
  const continuesRoad = isSameRoad(from.label, to.label);
  if (
    continuesRoad !== isSameRoad(from.label, rival.label) &&
    !isLink(to) &&
    to.roadClass > RoadClass.Motorway
  ) {
    return continuesRoad;
  }
  return (
    (to.roadClass === from.roadClass &&
      rival.roadClass !== from.roadClass &&
      !isLink(to)) ||
    (Math.abs(degrees) <= STRAIGHT_DEGREES &&
      Math.abs(rival.degrees) >= DIVERGING_DEGREES)
  );
}

function getForkDirection(degrees: number, rivals: Branch[]): TurnDirection {
  if (rivals.every(rival => rival.degrees >= degrees)) {
    return 'slightLeft';
  }
  return rivals.every(rival => rival.degrees <= degrees)
    ? 'slightRight'
    : 'straight';
}

function classifyRamp(
  junction: Junction,
  leadsToHighway: () => boolean,
): Instruction | null {
  const { from, to, degrees, branches } = junction;
  if (isLink(to) && !isLink(from)) {
    const mainRoads = branches.filter(
      branch => branch.isExit && !isLink(branch) && isAhead(branch),
    );
    if (isHighway(from) && mainRoads.length > 0 && isAhead(junction)) {
      return {
        type: 'offRamp',
        direction: getForkDirection(degrees, mainRoads),
      };
    }
    if (
      !isHighway(from) &&
      branches.some(branch => branch.isExit) &&
      leadsToHighway()
    ) {
      const isFork = mainRoads.length > 0 && isAhead(junction);
      return {
        type: 'onRamp',
        direction: isFork
          ? getForkDirection(degrees, mainRoads)
          : getTurnDirection(degrees),
      };
    }
  }
  const mainRoad = branches.find(branch => !branch.isExit && !isLink(branch));
  if (
    isLink(from) &&
    !isLink(to) &&
    isHighway(to) &&
    mainRoad &&
    isAhead(junction)
  ) {
    return {
      type: 'merge',
      direction: mainRoad.degrees < 0 ? 'slightLeft' : 'slightRight',
    };
  }
  return null;
}

function classifyAhead(
  junction: Junction,
  branches: Branch[],
): Instruction | null {
  const { from, to, degrees } = junction;
  const exits = branches.filter(branch => branch.isExit);
  const rivals = exits.filter(isAhead);
  if (rivals.some(rival => !isObviousAgainst(rival, junction))) {
    return { type: 'fork', direction: getForkDirection(degrees, rivals) };
  }
  const leavesMainRoad =
    from.roadClass < to.roadClass &&
    from.roadClass <= RoadClass.Tertiary &&
    !isSameRoad(from.label, to.label) &&
    exits.some(
      exit =>
        exit.roadClass === from.roadClass && isSameRoad(from.label, exit.label),
    );
  if (!leavesMainRoad) {
    return null;
  }
  const direction = getTurnDirection(degrees);
  return { type: direction === 'straight' ? 'continue' : 'turn', direction };
}

function classifyTurn(
  { from, to, degrees }: Junction,
  branches: Branch[],
): Instruction | null {
  const direction = getTurnDirection(degrees);
  const hasStraighterBranch = branches.some(
    branch => Math.abs(branch.degrees) < Math.abs(degrees) + STRAIGHT_DEGREES,
  );
  const followsRoad = isLabelled(from.label)
    ? isSameRoad(from.label, to.label)
    : !isLabelled(to.label) && from.roadClass === to.roadClass;
  if (branches.length === 0 || (followsRoad && !hasStraighterBranch)) {
    return null;
  }
  const isEndOfRoad =
    (direction === 'left' || direction === 'right') &&
    !branches.some(isAhead) &&
    branches.some(branch => branch.degrees * degrees < 0);
  return { type: isEndOfRoad ? 'endOfRoad' : 'turn', direction };
}

/** `leadsToHighway` tells whether the links that start at the junction end on a motorway or trunk road. */
export function classifyJunction(
  junction: Junction,
  model: CostModel,
  leadsToHighway: () => boolean,
): Instruction | null {
  const { from, to, degrees } = junction;
  if ((from.flags ^ to.flags) & RoadFlag.Ferry) {
    return {
      type: to.flags & RoadFlag.Ferry ? 'boardFerry' : 'leaveFerry',
      direction: getTurnDirection(degrees),
    };
  }
  if (degrees === -180) {
    return { type: 'turn', direction: 'uturn' };
  }
  if (junction.branches.length === 0 || to.flags & RoadFlag.Ferry) {
    return null;
  }
  const branches = junction.branches.filter(branch =>
    isSignificant(branch, junction, model),
  );
  const ramp = model.isMotorised
    ? classifyRamp(junction, leadsToHighway)
    : null;
  return (
    ramp ??
    (isAhead(junction) ? classifyAhead : classifyTurn)(junction, branches)
  );
}
