/** Whole percentages by the largest remainder method. Options with equal votes always get equal values, so a tie may total 99. */
export function computePollPercentages(voteCounts: number[]): number[] {
  const totalCount = voteCounts.reduce((sum, count) => sum + count, 0);
  if (totalCount === 0) {
    return voteCounts;
  }
  const percentages = voteCounts.map(count =>
    Math.floor((count * 100) / totalCount),
  );
  const remainders = voteCounts.map(count => (count * 100) % totalCount);
  const spareCount =
    100 - percentages.reduce((sum, percentage) => sum + percentage, 0);
  return percentages.map((percentage, index) => {
    const rank = remainders.filter(
      (remainder, other) =>
        remainder > remainders[index] ||
        (remainder === remainders[index] &&
          voteCounts[other] >= voteCounts[index]),
    ).length;
    return rank <= spareCount ? percentage + 1 : percentage;
  });
}
