import type { Contract, Fill, Trade } from '../../trades/schema';
import type { ContractFills } from '../reading/parseTradebook';
import type { ImportChoices } from './choices';
import type { JournalIndex } from './journalIndex';
import type { Question } from './questions';
import type { FillSelection } from './selectFills';
import type { Successor } from './successors';

import { sumBy } from '../../collections/arrays';
import { getContractDayKey } from '../fillIds';
import { matchFills, mergeFillParts } from '../matchFills';
import { replaceProvisionalFills } from './provisionalFills';
import { createAnswerFill, createQuestion } from './questions';
import { selectFills } from './selectFills';
import { countRematchedEdits, listSuccessors } from './successors';

export interface ContractPlan extends Pick<FillSelection, 'deletedFillCount' | 'otherReportFillCount'> {
  contract: Contract;
  question: Question | null;
  /** The contract is left out until the user answers `question` or consents to the rematch. */
  isPending: boolean;
  successors: Successor[];
  /** Edited trades whose pairing the new fills change. */
  rematchedEditCount: number;
  /** Stored trades that the file repeats and leaves as they are. */
  duplicateTradeCount: number;
}

function countDuplicateTrades(
  storedTrades: readonly Trade[],
  fileFills: readonly Fill[],
  successors: readonly Successor[],
): number {
  if (storedTrades.length === 0) return 0;
  const fileDayKeys = new Set(fileFills.map(({ id }) => getContractDayKey(id)));
  const changedTrades = new Set(successors.flatMap((successor) => successor.predecessors));
  return storedTrades.filter(
    (trade) => !changedTrades.has(trade) && trade.fills.some(({ id }) => fileDayKeys.has(getContractDayKey(id))),
  ).length;
}

/** Matches one contract's stored and new fills again from the start, so the order of imports cannot matter. */
export function planContract(
  fileContract: ContractFills,
  fileStartDate: string,
  index: JournalIndex,
  choices: ImportChoices,
): ContractPlan {
  const storedTrades = index.tradesByContractKey.get(fileContract.contractKey) ?? [];
  const storedFills = mergeFillParts(storedTrades.flatMap((trade) => trade.fills).filter((fill) => fill.origin));
  const { newFills, replacedFills, ...counts } = selectFills(fileContract.fills, storedFills, index, choices);

  const replacedFillSet = new Set(replacedFills);
  const fills = [
    ...storedFills.filter((fill) => !replacedFillSet.has(fill)),
    ...newFills,
    ...replaceProvisionalFills(storedTrades, newFills, replacedFills),
  ];
  const question = newFills.length > 0 ? createQuestion(fileContract, fills, newFills, fileStartDate) : null;
  const answer = question && choices.answers.get(question.contractKey);
  const needsAnswer = question !== null && !answer;
  const answerFill = question && answer && createAnswerFill(question, answer);
  if (answerFill) fills.push(answerFill);

  const isIncluded = newFills.length > 0 && !needsAnswer && answer?.type !== 'leaveOut';
  const changes = isIncluded ? listSuccessors(storedTrades, matchFills(fills)) : [];
  const rematchedEditCount = sumBy(changes, countRematchedEdits);
  const needsConsent = rematchedEditCount > 0 && !choices.rematchesEditedTrades;
  const successors = needsConsent ? [] : changes;

  return {
    ...counts,
    contract: fileContract.contract,
    question,
    isPending: needsConsent || needsAnswer,
    successors,
    rematchedEditCount,
    duplicateTradeCount: countDuplicateTrades(storedTrades, fileContract.fills, successors),
  };
}
