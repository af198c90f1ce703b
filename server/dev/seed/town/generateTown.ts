/**
 * Generates the fictional town of Mziani as OpenStreetMap elements, the same on every run.
 *
 * Streets follow a lattice that `lattice.ts` bends along the coast and the river and distorts
 * in the old quarter. Landscape and streets reserve their ground in an occupancy grid, houses
 * fill what is left along each street, and businesses move into the houses.
 */
import type { OsmElements } from '../../osm/writePbf';
import { addBuildings } from './buildings';
import { addBusinesses } from './businesses';
import { addLandmarks } from './landmarks';
import { addLandscape } from './landscape';
import { addStreets } from './streets';
import { TownBuilder } from './TownBuilder';

export function generateTown(): OsmElements {
  const town = new TownBuilder();
  addLandscape(town);
  const streets = addStreets(town);
  const buildings = addBuildings(town, streets);
  addLandmarks(town, buildings);
  addBusinesses(town, buildings);
  return town.elements;
}
