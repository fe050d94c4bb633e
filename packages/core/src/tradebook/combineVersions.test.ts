import type { TestDevice } from '../testing/testDevice';
import type { Trade } from '../trades/schema';

import { describe, expect, it } from 'vitest';

import { importTradebook } from '../testing/importTradebook';
import { openDevicePair, syncInOrder } from '../testing/testDevice';
import { buildZerodhaCsv, buildZerodhaRow } from '../testing/tradebookFixtures';

const BUY = buildZerodhaRow('buy', 150, 100, '08 09:30');
const FIRST_SELL = buildZerodhaRow('sell', 75, 110, '11 10:00');
const SECOND_SELL = buildZerodhaRow('sell', 75, 120, '12 10:00');

/** Device B imports an hour after device A, and neither has synced. */
async function importOffline(rowsA: string[], rowsB: string[]) {
  const { deviceA, deviceB } = await openDevicePair();
  deviceB.clock.setTime(deviceA.clock.getTime() + 3_600_000);
  await importTradebook(deviceA.store, buildZerodhaCsv(...rowsA));
  await importTradebook(deviceB.store, buildZerodhaCsv(...rowsB));
  return { deviceA, deviceB };
}

function editTrade({ store }: TestDevice, changes: Partial<Trade>) {
  return store.runTransaction((transaction) =>
    transaction.putRecord('trades', { ...store.getRecords('trades')[0]!, ...changes }),
  );
}

describe.each(['deviceA', 'deviceB'] as const)(
  'one trade imported on two devices, when %s syncs first',
  (firstName) => {
    async function syncTrades(devices: Record<typeof firstName, TestDevice>) {
      await syncInOrder(devices[firstName], devices.deviceA, devices.deviceB, devices.deviceA);
      return [...devices.deviceA.store.getRecords('trades'), ...devices.deviceB.store.getRecords('trades')];
    }

    it('stays closed when the shorter file was imported later', async () => {
      const devices = await importOffline([BUY, FIRST_SELL, SECOND_SELL], [BUY]);

      expect((await syncTrades(devices)).map((trade) => trade.exitPrice)).toEqual([115, 115]);
    });

    it('joins the exits that each device imported', async () => {
      const devices = await importOffline([BUY, FIRST_SELL], [BUY, SECOND_SELL]);

      expect((await syncTrades(devices)).map((trade) => trade.exitPrice)).toEqual([115, 115]);
    });

    it('keeps the notes, tags and stop-loss from before the later import', async () => {
      const changes = { notes: 'Held over the weekend', tags: ['Swing'], stopLoss: 90 };
      const devices = await importOffline([BUY], [BUY, FIRST_SELL, SECOND_SELL]);
      await editTrade(devices.deviceA, changes);

      expect(await syncTrades(devices)).toMatchObject([changes, changes]);
    });

    it('keeps the later note when both devices wrote one', async () => {
      const devices = await importOffline([BUY], [BUY]);
      await editTrade(devices.deviceA, { notes: 'Earlier' });
      await editTrade(devices.deviceB, { notes: 'Later' });

      expect((await syncTrades(devices)).map((trade) => trade.notes)).toEqual(['Later', 'Later']);
    });

    it('lets a note be cleared once both devices have it', async () => {
      const devices = await importOffline([BUY], [BUY]);
      await editTrade(devices.deviceA, { notes: 'Temporary' });
      await syncTrades(devices);
      await editTrade(devices.deviceB, { notes: '' });

      expect((await syncTrades(devices)).map((trade) => trade.notes)).toEqual(['', '']);
    });
  },
);
