import { computePollPercentages } from './pollPercentages';

it.each([
  [
    [0, 0],
    [0, 0],
  ],
  [
    [5, 3],
    [63, 37],
  ],
  [
    [1, 1, 1],
    [33, 33, 33],
  ],
  [
    [2, 3, 1],
    [33, 50, 17],
  ],
  [
    [0, 7],
    [0, 100],
  ],
])('converts %j to %j', (voteCounts, expectedPercentages) => {
  expect(computePollPercentages(voteCounts)).toEqual(expectedPercentages);
});
