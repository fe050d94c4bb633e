import type { RecordStore } from '../storage/recordStore';
import type { ImportChoices } from '../tradebook/planning/choices';
import type { Answer } from '../tradebook/planning/questions';
import type { ParseOptions, Tradebook } from '../tradebook/reading/parseTradebook';
import type { TradebookFile } from '../tradebook/reading/readTables';
import type { Trade } from '../trades/schema';

import { convertToRupees } from '../currency/paise';
import { applyImport } from '../tradebook/applyImport';
import { DEFAULT_CHOICES } from '../tradebook/planning/choices';
import { planImport } from '../tradebook/planning/planImport';
import { ignoreProgress } from '../tradebook/progress';
import { parseTradebook } from '../tradebook/reading/parseTradebook';
import { readTables } from '../tradebook/reading/readTables';
import { deleteTrade } from '../trades/actions';
import { compareByEntry } from '../trades/positions';
import { openTestStore } from './testStore';

export type FileContent = string | Uint8Array;

export interface ImportOptions extends Partial<ImportChoices>, ParseOptions {
  /** The answer to every question. It defaults to "still open", and null leaves the questions unanswered. */
  answer?: Answer | null;
}

export function createTradebookFile(content: FileContent): TradebookFile {
  const bytes = Buffer.from(content);
  return {
    sizeBytes: bytes.length,
    readText: () => Promise.resolve(bytes.toString()),
    readBytes: () => Promise.resolve(new Uint8Array(bytes)),
  };
}

export async function readTradebook(content: FileContent, options: ParseOptions = {}): Promise<Tradebook> {
  return parseTradebook(await readTables(createTradebookFile(content), ignoreProgress), options, ignoreProgress);
}

/** Runs the steps of the import screens: read, plan and apply. */
export async function importTradebook(store: RecordStore, content: FileContent, options: ImportOptions = {}) {
  const { answer = { type: 'stillOpen' }, columnMappings, dateOrder, ...choices } = options;
  const tradebook = await readTradebook(content, { columnMappings, dateOrder });
  const answers = new Map(answer && tradebook.contracts.map(({ contractKey }) => [contractKey, answer]));
  const plan = await planImport(store, tradebook, { ...DEFAULT_CHOICES, answers, ...choices }, ignoreProgress);
  return { tradebook, plan, receipt: await applyImport(store, plan) };
}

/** Describes each trade as "long 75: 900" with the gross P&L in rupees, or as "short 75: open". */
function describeTrades(trades: readonly Trade[]): string[] {
  return trades.map(
    ({ side, qty, pnl, charges }) => `${side} ${qty}: ${pnl === null ? 'open' : convertToRupees(pnl + charges)}`,
  );
}

/** An empty journal into which `files` have been imported in turn. */
export async function openImportedJournal(...files: FileContent[]) {
  const testStore = await openTestStore();
  const { store } = testStore;
  for (const file of files) await importTradebook(store, file);
  const getTrades = () => [...store.getRecords('trades')].sort(compareByEntry);
  return {
    ...testStore,
    getTrades,
    describeTrades: () => describeTrades(getTrades()),
    importFile: (content: FileContent, options?: ImportOptions) => importTradebook(store, content, options),
    saveTrade: (trade: Trade) => store.runTransaction((transaction) => transaction.putRecord('trades', trade)),
    deleteTrade: (index: number) =>
      store.runTransaction((transaction) => deleteTrade(transaction, getTrades()[index]!)),
  };
}
