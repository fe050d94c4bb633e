import type { Answer } from './questions';

import { describe, expect, it } from 'vitest';

import { openImportedJournal } from '../../testing/importTradebook';
import { parseIstTime, TEST_DATE } from '../../testing/time';
import { buildZerodhaCsv, buildZerodhaRow } from '../../testing/tradebookFixtures';
import { answerRemainingQuestions, createAnswerFormSchema, listAnswerTypes } from './questions';

const BUY_CSV = buildZerodhaCsv(buildZerodhaRow('buy', 75, 12, '08 09:30'));
const SELL_ROW = buildZerodhaRow('sell', 75, 20, '11 09:30');
const SELL_CSV = buildZerodhaCsv(SELL_ROW);
const SELL_THEN_ROUND_TRIP_CSV = buildZerodhaCsv(
  SELL_ROW,
  buildZerodhaRow('buy', 75, 30, '11 10:00'),
  buildZerodhaRow('sell', 75, 31, '11 11:00'),
);
const OPENED_EARLIER: Answer = { type: 'openedEarlier', pricePaise: 10_00, date: '2027-01-07' };

async function importWithAnswer(csv: string, answer: Answer | null) {
  const journal = await openImportedJournal();
  return { ...journal, ...(await journal.importFile(csv, { answer })) };
}

async function listQuestions(...symbols: string[]) {
  const csv = buildZerodhaCsv(...symbols.map((symbol) => buildZerodhaRow('buy', 75, 12, '11 09:30', { symbol })));
  return (await importWithAnswer(csv, null)).plan.questions;
}

describe('A contract that does not end flat', () => {
  it('keeps all of its trades out of the journal until it is answered', async () => {
    const { plan } = await importWithAnswer(SELL_THEN_ROUND_TRIP_CSV, null);

    expect(plan).toMatchObject({ savedTrades: [], pendingContractCount: 1, questions: [{ netQty: -75 }] });
  });

  it.each<[Answer, string[]]>([
    [{ type: 'stillOpen' }, ['long 75: open']],
    [{ type: 'expiredWorthless' }, ['long 75: -900']],
    [{ type: 'settled', pricePaise: 14_00 }, ['long 75: 150']],
    [{ type: 'leaveOut' }, []],
  ])('follows the answer %o', async (answer, expected) => {
    expect((await importWithAnswer(BUY_CSV, answer)).describeTrades()).toEqual(expected);
  });

  it('settles at 15:30 on the expiry date', async () => {
    const journal = await importWithAnswer(BUY_CSV, { type: 'expiredWorthless' });

    expect(journal.getTrades()).toMatchObject([{ exitAt: parseIstTime('2027-01-12 15:30') }]);
  });

  it('pairs every later fill from the position opened before the file', async () => {
    const journal = await importWithAnswer(SELL_THEN_ROUND_TRIP_CSV, OPENED_EARLIER);

    expect(journal.describeTrades()).toEqual(['long 75: 750', 'long 75: 75']);
  });

  it.each([
    ['NIFTY2711226300CE', ['expiredWorthless', 'settled', 'openedEarlier', 'stillOpen', 'leaveOut']],
    ['NIFTY 12 JAN FUT', ['settled', 'openedEarlier', 'stillOpen', 'leaveOut']],
    ['NIFTY27FEB26300CE', ['stillOpen', 'openedEarlier', 'leaveOut']],
    ['TCS', ['stillOpen', 'openedEarlier', 'leaveOut']],
  ])('offers the answers that fit %s', async (symbol, expected) => {
    expect(listAnswerTypes((await listQuestions(symbol))[0]!, TEST_DATE)).toEqual(expected);
  });

  it('refuses an opening date that is not before the file’s first day', async () => {
    const schema = createAnswerFormSchema((await listQuestions('TCS'))[0]!);

    expect(schema.safeParse({ pricePaise: '10', date: '2027-01-11' }).error?.issues).toMatchObject([
      { path: ['date'] },
    ]);
  });
});

describe('One answer for many', () => {
  it('skips answered contracts and those that it does not fit', async () => {
    const questions = await listQuestions('NIFTY2711226300CE', 'NIFTY2711226400CE', 'TCS');
    const earlierAnswers = new Map<string, Answer>([[questions[0]!.contractKey, { type: 'leaveOut' }]]);
    const answers = answerRemainingQuestions(questions, earlierAnswers, { type: 'expiredWorthless' }, TEST_DATE);

    expect(questions.map(({ contractKey }) => answers.get(contractKey)?.type)).toEqual([
      'leaveOut',
      'expiredWorthless',
      undefined,
    ]);
  });
});

describe('A real fill that arrives later', () => {
  it('replaces a settlement', async () => {
    const journal = await importWithAnswer(BUY_CSV, { type: 'expiredWorthless' });
    await journal.importFile(SELL_CSV);

    expect(journal.describeTrades()).toEqual(['long 75: 600']);
  });

  it('replaces only its own quantity of a settlement', async () => {
    const journal = await importWithAnswer(BUY_CSV, { type: 'settled', pricePaise: 2_00 });
    await journal.importFile(buildZerodhaCsv(buildZerodhaRow('sell', 25, 20, '11 09:30')));

    expect(journal.describeTrades()).toEqual(['long 75: -300']);
  });

  it('replaces an opening answer', async () => {
    const journal = await importWithAnswer(SELL_CSV, OPENED_EARLIER);
    await journal.importFile(BUY_CSV);

    expect(journal.describeTrades()).toEqual(['long 75: 600']);
  });

  it('leaves an opening answer alone when it starts a later position', async () => {
    const journal = await importWithAnswer(SELL_CSV, OPENED_EARLIER);
    await journal.importFile(buildZerodhaCsv(buildZerodhaRow('buy', 75, 12, '12 09:30')));

    expect(journal.describeTrades()).toEqual(['long 75: 750', 'long 75: open']);
  });
});
