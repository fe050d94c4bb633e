import { scaleLinear } from 'd3-scale';

/**
 * The vertical position of each price, in the order given. Neighbouring lines are at least `minGap` apart, so that
 * their labels never overlap; the rest of `height` is shared in proportion to the price differences.
 */
export function calculatePriceLineTops(prices: readonly number[], height: number, minGap: number): number[] {
  const descendingIndexes = prices.map((_, index) => index).sort((left, right) => prices[right]! - prices[left]!);
  const scalePrice = scaleLinear([Math.max(...prices), Math.min(...prices)], [0, height - prices.length * minGap]);
  return prices.map((price, index) => scalePrice(price) + (descendingIndexes.indexOf(index) + 0.5) * minGap);
}
