import type { RecordStore } from '../storage/recordStore';
import type { ImportChoices } from '../tradebook/planning/choices';
import type { Answer } from '../tradebook/planning/questions';
import type { ParseOptions, Tradebook } from '../tradebook/reading/parseTradebook';
import type { TradebookFile } from '../tradebook/reading/readTables';

import { applyImport } from '../tradebook/applyImport';
import { DEFAULT_CHOICES } from '../tradebook/planning/choices';
import { planImport } from '../tradebook/planning/planImport';
import { ignoreProgress } from '../tradebook/progress';
import { parseTradebook } from '../tradebook/reading/parseTradebook';
import { readTables } from '../tradebook/reading/readTables';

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
