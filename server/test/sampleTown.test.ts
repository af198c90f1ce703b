import { expect, it } from 'vitest';
import { generateTown } from '../dev/seed/town/generateTown';

const town = generateTown();

it("uses ids far above OpenStreetMap's", () => {
  expect(
    [...town.nodes, ...town.ways].filter(element => element.id < 10 ** 15),
  ).toEqual([]);
});

it('generates the same town on every run', () => {
  expect(JSON.stringify(generateTown()) === JSON.stringify(town)).toBe(true);
});
