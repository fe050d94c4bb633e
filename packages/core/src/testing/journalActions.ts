/** One call of every action that writes to the journal. Add each new action here. */
import type { RecordStore } from '../storage/recordStore';
import type { Transaction } from '../storage/transaction';
import type { TradeEditContext } from '../trades/applyTradeEdit';

import backupV1 from '../backup/fixtures/backupV1.json';
import { parseBackup } from '../backup/parseBackup';
import { restoreBackup } from '../backup/restore';
import { acknowledgeFlags, reopenFlags } from '../discipline/acknowledgements';
import { DEFAULT_LIMITS, saveRules } from '../discipline/rules';
import { saveExpense } from '../expenses/actions';
import { deleteCategory, saveCategory } from '../expenses/categories';
import { addContribution, deleteGoal, restoreGoal, saveGoal, setGoalStatus, withdrawFromGoal } from '../goals/actions';
import { adjustWater, saveGymSession, saveHealthEntry } from '../health/actions';
import { saveAiBriefing } from '../insights/aiBriefing';
import { deleteHolding, saveHolding } from '../netWorth/actions';
import { completeOnboarding, updateSettings } from '../settings/actions';
import { mergeChanges } from '../sync/merge';
import { endSession, startSession } from '../sync/session';
import { undoImport } from '../tradebook/applyImport';
import { saveColumnMapping } from '../tradebook/formats/columnMapping';
import { deleteFill, deleteTrade, expireWorthless, saveFill, saveTradeForm } from '../trades/actions';
import { createEditInput } from '../trades/form/tradeFormInput';
import { createTradeFormSchema } from '../trades/form/tradeFormSchema';
import { linkTrades, unlinkTrades } from '../trades/spreads';
import { buildBriefingRequest } from './briefingBuilders';
import { importTradebook } from './importTradebook';
import { indexTrades } from './ruleBuilders';
import { parseIstTime, TEST_DATE } from './time';
import { generateZerodhaCsv } from './tradebookFixtures';
import { buildFill, buildTrade } from './tradeBuilders';
import {
  buildAsset,
  buildContribution,
  buildExpense,
  buildGoal,
  buildGymSession,
  buildStoredGoal,
} from './wealthBuilders';

/** Fills an empty `store` with what the action needs, and returns the function that runs the action. */
export type PrepareAction = (store: RecordStore) => Promise<() => Promise<unknown>>;

const OPEN_TRADE = buildTrade({ exitPrice: null });
const CLOSED_TRADE = buildTrade({ stopLoss: 95, exitPrice: 90 });
const LEGS = [buildTrade({ spreadId: 'spread', stopLoss: 95, exitPrice: 90 }), buildTrade({ spreadId: 'spread' })];
const GOAL = buildStoredGoal();
const ASSET = buildAsset();
const EXPENSE = buildExpense();
const CONTEXT: TradeEditContext = { nowMs: parseIstTime('15:00'), brokerPlan: null, allocations: [] };
/** A stock option, so that saving it also stores a lot size in the settings. */
const FORM_VALUES = createTradeFormSchema().parse({
  ...createEditInput(CLOSED_TRADE, []),
  underlying: 'RELIANCE',
  instrumentType: 'stock_option',
  lotSize: '500',
});
/** 250 trades, which fill more than one chunk. */
const TRADEBOOK = generateZerodhaCsv(1, 500);

function addInitialRecords(transaction: Transaction) {
  completeOnboarding(transaction, DEFAULT_LIMITS, {});
  saveRules(transaction, { ...DEFAULT_LIMITS, dailyTradeLimit: 3 });
  for (const trade of [OPEN_TRADE, CLOSED_TRADE, ...LEGS]) transaction.putRecord('trades', trade);
  acknowledgeFlags(transaction, indexTrades(LEGS).flags);
  restoreGoal(transaction, GOAL, [buildContribution(GOAL.id, 500_00)]);
  saveHolding(transaction, ASSET, ASSET.id);
  saveExpense(transaction, EXPENSE, EXPENSE.id);
}

const TRANSACTIONS: Record<string, (transaction: Transaction) => unknown> = {
  'adding a trade': (transaction) => saveTradeForm(transaction, {}, FORM_VALUES, CONTEXT),
  'editing a trade': (transaction) => saveTradeForm(transaction, { editedTrade: CLOSED_TRADE }, FORM_VALUES, CONTEXT),
  'adding a leg': (transaction) => saveTradeForm(transaction, { legOf: CLOSED_TRADE }, FORM_VALUES, CONTEXT),
  'saving a fill': (transaction) => saveFill(transaction, OPEN_TRADE.id, { fill: buildFill('sell', 1, 120) }, CONTEXT),
  'deleting a fill': (transaction) => deleteFill(transaction, CLOSED_TRADE.id, CLOSED_TRADE.fills[1]!.id, CONTEXT),
  'expiring an option': (transaction) => expireWorthless(transaction, OPEN_TRADE.id, CONTEXT),
  'deleting a spread': (transaction) => LEGS.forEach((leg) => deleteTrade(transaction, leg)),
  'linking trades': (transaction) => linkTrades(transaction, [OPEN_TRADE.id, CLOSED_TRADE.id]),
  'unlinking trades': (transaction) =>
    unlinkTrades(
      transaction,
      LEGS.map((leg) => leg.id),
    ),
  'acknowledging flags': (transaction) => acknowledgeFlags(transaction, indexTrades([CLOSED_TRADE]).flags),
  'reopening flags': (transaction) => reopenFlags(transaction, indexTrades(LEGS).flags),
  'changing the rules': (transaction) => saveRules(transaction, DEFAULT_LIMITS, true),
  'saving a goal': (transaction) => saveGoal(transaction, [], buildStoredGoal()),
  'adding money to a goal': (transaction) => addContribution(transaction, GOAL.id, 100_00),
  'withdrawing from a goal': (transaction) => withdrawFromGoal(transaction, buildGoal({ ...GOAL, saved: 500_00 }), 100),
  'archiving a goal': (transaction) => setGoalStatus(transaction, GOAL.id, 'archived'),
  'deleting a goal': (transaction) => deleteGoal(transaction, GOAL),
  'undoing a goal’s deletion': (transaction) =>
    restoreGoal(transaction, buildStoredGoal({ id: 'trip' }), [buildContribution('trip', 100_00)]),
  'saving an expense': (transaction) => saveExpense(transaction, buildExpense()),
  'deleting an expense': (transaction) => transaction.deleteRecord('expenses', EXPENSE.id),
  'saving a category': (transaction) =>
    saveCategory(transaction, { name: 'Books', icon: transaction.getRecords('expenseCategories')[0]!.icon }),
  'deleting a category': (transaction) => deleteCategory(transaction, { id: EXPENSE.categoryId }),
  'changing an asset to a loan': (transaction) => saveHolding(transaction, { ...ASSET, class: 'loan' }, ASSET.id),
  'deleting an asset': (transaction) => deleteHolding(transaction, ASSET.id),
  'adding a glass of water': (transaction) => adjustWater(transaction, TEST_DATE, 1),
  'saving steps': (transaction) => saveHealthEntry(transaction, TEST_DATE, 'steps', 7_500),
  'saving a workout': (transaction) => saveGymSession(transaction, buildGymSession()),
  'changing a setting': (transaction) => updateSettings(transaction, { waterTarget: 10 }),
  'changing the theme': (transaction) => transaction.updateDeviceState({ theme: 'light' }),
  'saving a column mapping': (transaction) => saveColumnMapping(transaction, [], { broker: 'Other', columns: {} }),
  'saving an AI briefing': (transaction) =>
    saveAiBriefing(
      transaction,
      { ...buildBriefingRequest(), installationId: transaction.getDeviceState().installationId },
      { summary: 'A green day.', strengths: [], leaks: [], tips: [], remainingCount: 4 },
    ),
  'signing in': (transaction) => startSession(transaction, { uid: 'owner', email: 'owner@example.com' }),
  'ending a session': (transaction) => endSession(transaction, 'sessionExpired'),
  'merging a pulled page': (transaction) =>
    mergeChanges(transaction, [
      { collection: 'trades', record: buildTrade() },
      { collection: 'expenses', record: buildExpense() },
    ]),
  'restoring a backup': (transaction) => restoreBackup(transaction, parseBackup(JSON.stringify(backupV1))),
};

function prepareTransaction(action: (transaction: Transaction) => unknown): PrepareAction {
  return async (store) => {
    await store.runTransaction(addInitialRecords);
    return () => store.runTransaction(action);
  };
}

export const JOURNAL_ACTIONS: Record<string, PrepareAction> = {
  ...Object.fromEntries(Object.entries(TRANSACTIONS).map(([name, action]) => [name, prepareTransaction(action)])),
  'finishing onboarding': (store) =>
    Promise.resolve(() => store.runTransaction((transaction) => completeOnboarding(transaction, DEFAULT_LIMITS, {}))),
  'undoing a spread’s deletion': async (store) => {
    await store.runTransaction(addInitialRecords);
    await store.runTransaction((transaction) => LEGS.forEach((leg) => deleteTrade(transaction, leg)));
    return () => store.runTransaction((transaction) => LEGS.forEach((leg) => transaction.putRecord('trades', leg)));
  },
  'importing a tradebook': async (store) => {
    await store.runTransaction(addInitialRecords);
    return () => importTradebook(store, TRADEBOOK);
  },
  'undoing an import': async (store) => {
    await store.runTransaction(addInitialRecords);
    const { receipt } = await importTradebook(store, TRADEBOOK);
    return () => store.runTransaction((transaction) => undoImport(transaction, receipt));
  },
  'erasing everything': async (store) => {
    await store.runTransaction(addInitialRecords);
    return store.eraseAll;
  },
};
