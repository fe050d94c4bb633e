import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';

import { screen } from '@testing-library/react-native';

import { BriefingError } from '@niyam/core/insights/briefingProtocol';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { pressControl, renderApp, runAndSettle } from '@niyam/dev/testing/renderApp';

const INSTALLATION_ID = 'abcdefghij0123456789';

function buildAiBriefing(date: string) {
  return { id: date, date, source: 'ai' as const, summary: 'A stored AI summary.', strengths: [], leaks: [], tips: [] };
}

async function openInsights(records: StorageSeed['records'] = {}, aiConsent = true) {
  const services = await renderApp({ records, deviceState: { aiConsent, installationId: INSTALLATION_ID } });
  await pressControl(/^Today’s briefing/);
  return services;
}

describe('AI briefing', () => {
  it('sends nothing until consent is given', async () => {
    const { cloud } = await openInsights({}, false);
    await pressControl(/^Generate/);

    expect(await screen.findByText(/A random id, used only for the daily limit/)).toBeOnTheScreen();
    expect(cloud.briefingRequests).toEqual([]);
  });

  it('shows the reply and the generations left after consent', async () => {
    await openInsights({}, false);
    await pressControl(/^Generate/);
    await pressControl('Allow');

    expect(await screen.findByText('A steady day within your rules.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Generate · 4 left today' })).toBeOnTheScreen();
  });

  it('sends aggregates and no note, expense or asset', async () => {
    const { cloud } = await openInsights({
      trades: [buildTrade({ tags: ['Breakout'], notes: 'A private note' })],
      expenses: [
        {
          id: 'a',
          categoryId: 'fuel',
          amount: 777,
          date: '2027-01-19',
          note: 'Petrol',
          recurring: false,
          seriesId: null,
        },
      ],
      assets: [{ id: 'b', class: 'bank', name: 'Savings', value: 888, asOf: '2027-01-19' }],
    });
    await pressControl(/^Generate/);

    expect(cloud.briefingRequests).toEqual([
      {
        installationId: INSTALLATION_ID,
        date: '2027-01-19',
        dailyStats: {
          tradeCount: 1,
          winCount: 1,
          lossCount: 0,
          netPnl: 1000,
          charges: 0,
          averageWin: 1000,
          averageLoss: null,
        },
        flagCounts: { overtrading: 0, revenge: 0, stoploss: 0, dailyloss: 0 },
        winRate: 1,
        topTags: [{ tag: 'Breakout', tradeCount: 1, winRate: 1 }],
      },
    ]);
  });

  it.each([
    ['offline', /^There is no connection/],
    ['timeout', /didn’t answer in 20 seconds/],
    ['refused', /turned down the request/],
    ['invalidReply', /couldn’t be read/],
    ['dailyLimit', /used today’s 5 AI briefings/],
  ] as const)('falls back to the local briefing with the reason %s', async (reason, expectedMessage) => {
    const { cloud } = await openInsights();
    cloud.getBriefingResponse = () => Promise.reject(new BriefingError(reason));
    await pressControl(/^Generate/);

    expect(screen.getByText('Local')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the day’s AI briefing after a failed attempt', async () => {
    const { cloud } = await openInsights({ briefings: [buildAiBriefing('2027-01-19')] });
    cloud.getBriefingResponse = () => Promise.reject(new BriefingError('refused'));
    await pressControl(/^Generate/);
    await pressControl('Show today’s AI briefing');

    expect(screen.getByText('A stored AI summary.')).toBeOnTheScreen();
  });

  it('shows the last cached briefing while offline', async () => {
    const { connectivity } = await openInsights({ briefings: [buildAiBriefing('2027-01-15')] });
    await runAndSettle(() => connectivity.setOnline(false));

    expect(screen.getByText('A stored AI summary.')).toBeOnTheScreen();
  });

  it('lists earlier AI and local briefings', async () => {
    await openInsights({
      briefings: [buildAiBriefing('2027-01-15')],
      trades: [buildTrade({ entryTime: '2027-01-14 10:00' })],
    });
    await pressControl('Earlier briefings');

    expect(screen.getByText('A stored AI summary.')).toBeOnTheScreen();
    expect(screen.getByText('You made ₹10 on 1 trade. You kept every rule.')).toBeOnTheScreen();
  });
});

describe('Coaching', () => {
  it('applies a suggested rule with one tap', async () => {
    const trades = [10, 11, 12, 13, 14, 15, 16, 17, 18, 19].flatMap((day) => [
      buildTrade({ pnlRupees: 100, entryTime: `2026-12-${day} 10:00` }),
      buildTrade({ pnlRupees: -100, entryTime: `2026-12-${day} 12:00` }),
    ]);
    await openInsights({ trades });
    await pressControl('Set my daily limit to 1');
    await pressControl('Back');

    expect(screen.getByText('0 of 1 trade used')).toBeOnTheScreen();
  });
});
