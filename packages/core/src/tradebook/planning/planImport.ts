import type { JournalReader } from '../../storage/snapshot';
import type { Trade } from '../../trades/schema';
import type { ProgressReporter } from '../progress';
import type { Tradebook } from '../reading/parseTradebook';
import type { ImportChoices } from './choices';
import type { ContractPlan } from './planContract';
import type { Question } from './questions';
import type { TradeDraft } from './tradeDraft';

import { sumBy } from '../../collections/arrays';
import { UserFacingError } from '../../errors';
import { formatContract } from '../../trades/contract';
import { CONTRACT_BATCH_SIZE, processInBatches, scaleProgress } from '../progress';
import { buildJournalIndex } from './journalIndex';
import { createDuplicateFinder } from './manualDuplicates';
import { planContract } from './planContract';
import { linkSpreads, suggestSpreads } from './spreads';
import { buildTradeDraft, createDraftContext, findExceededLimit } from './tradeDraft';

export interface ImportPlan {
  /** The stored trades that the plan was made for. It is valid only while the store returns this array. */
  baseTrades: readonly Trade[];
  choices: ImportChoices;
  /** New and changed trades. */
  savedTrades: TradeDraft[];
  /** The stored trades that `savedTrades` update or supersede. */
  replacedTrades: Trade[];
  questions: Question[];
  /** Contracts that are left out until the user decides about them. */
  pendingContractCount: number;
  duplicateTradeCount: number;
  /** The remaining counts say what each choice would affect, whether it is on or off. */
  manualDuplicateCount: number;
  otherReportFillCount: number;
  deletedFillCount: number;
  rematchedEditCount: number;
  spreadCount: number;
}

function checkLimits(draft: TradeDraft): TradeDraft {
  const limit = findExceededLimit(draft);
  if (limit) throw new UserFacingError(`A trade in ${formatContract(draft)} would be over the limit of ${limit}.`);
  return draft;
}

/** Calculates what importing `tradebook` would change, and writes nothing. */
export async function planImport(
  reader: JournalReader,
  tradebook: Tradebook,
  choices: ImportChoices,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  const baseTrades = reader.getRecords('trades');
  const index = buildJournalIndex(reader);
  const context = createDraftContext(reader, tradebook.format.broker, choices.allocations);

  const contractPlans: ContractPlan[] = [];
  await processInBatches(
    tradebook.contracts,
    scaleProgress(reportProgress, 0, 0.4),
    (fileContract) => contractPlans.push(planContract(fileContract, tradebook.dateRange.startDate, index, choices)),
    CONTRACT_BATCH_SIZE,
  );

  const findDuplicates = createDuplicateFinder(index.tradesByContractKey.get(null) ?? []);
  const changes = contractPlans.flatMap(({ contract, successors }) => {
    const duplicates = findDuplicates(contract, successors);
    return successors.map((successor) => ({ contract, successor, duplicate: duplicates.get(successor) }));
  });

  const drafts: TradeDraft[] = [];
  const replacedTrades: Trade[] = [];
  await processInBatches(changes, scaleProgress(reportProgress, 0.4, 1), ({ contract, successor, duplicate }) => {
    const predecessors = successor.predecessors.concat(duplicate && choices.replacesManualTrades ? [duplicate] : []);
    drafts.push(checkLimits(buildTradeDraft(contract, { fills: successor.fills, predecessors }, context)));
    replacedTrades.push(...predecessors);
  });

  const spreads = suggestSpreads(drafts);
  return {
    baseTrades,
    choices,
    savedTrades: choices.linksSpreads ? linkSpreads(drafts, spreads) : drafts,
    replacedTrades,
    questions: contractPlans.flatMap(({ question }) => question ?? []),
    pendingContractCount: contractPlans.filter((plan) => plan.isPending).length,
    duplicateTradeCount: sumBy(contractPlans, (plan) => plan.duplicateTradeCount),
    manualDuplicateCount: changes.filter(({ duplicate }) => duplicate).length,
    otherReportFillCount: sumBy(contractPlans, (plan) => plan.otherReportFillCount),
    deletedFillCount: sumBy(contractPlans, (plan) => plan.deletedFillCount),
    rematchedEditCount: sumBy(contractPlans, (plan) => plan.rematchedEditCount),
    spreadCount: spreads.length,
  };
}
