import { describe, expect, it } from 'vitest';

import { readTradebook } from '../../testing/importTradebook';
import { buildKiteCsv } from '../../testing/tradebookFixtures';

async function readPrices(...prices: string[]) {
  const rows = prices.map((price, index) => `2027-01-11 10:0${index},BUY,TCS,CNC,1/1,"${price}",COMPLETE`);
  const { contracts } = await readTradebook(buildKiteCsv(...rows));
  return contracts.flatMap(({ fills }) => fills.map((fill) => fill.value));
}

describe('Decimal commas', () => {
  it('are read throughout a file that has an unambiguous one', async () => {
    expect(await readPrices('180,05', '1.234,5', '52,300')).toEqual([18005, 123450, 5230]);
  });

  it('are not assumed from a digit group', async () => {
    expect(await readPrices('52,300')).toEqual([5230000]);
  });

  it('are refused beside decimal points', async () => {
    await expect(readPrices('180,05', '181.10')).rejects.toThrow('Row 2 has “180,05”');
  });
});
