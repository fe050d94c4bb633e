import type { Fill } from '../../trades/schema';
import type { KeyedContract } from '../reading/rowParser';

import { z } from 'zod';

import { positiveAmountField } from '../../forms/fields';
import { MAX_AMOUNT_PAISE, MAX_QUANTITY } from '../../limits';
import { isTradingDay, MARKET_OPEN_MINUTE } from '../../marketData/tradingCalendar';
import { addToDate } from '../../time/calendar';
import { getIstTimeMs } from '../../time/ist';
import { isOption } from '../../trades/contract';
import { getSettlementTimeMs } from '../../trades/manualFills';
import { createFillId } from '../fillIds';
import { calculateNetQuantity } from '../matchFills';

export type Answer =
  | { type: 'stillOpen' | 'expiredWorthless' | 'leaveOut' }
  | { type: 'settled'; pricePaise: number }
  | { type: 'openedEarlier'; pricePaise: number; date: string };

export type AnswerType = Answer['type'];

/** A contract whose fills do not end at a zero position. */
export interface Question extends KeyedContract {
  /** Positive for a long position and negative for a short one. */
  netQty: number;
  fileStartDate: string;
  firstNewFill: Fill;
  lastFillAt: number;
  fillCount: number;
}

/** Null when `fills`, which include `newFills`, end flat. */
export function createQuestion(
  { contractKey, contract }: KeyedContract,
  fills: readonly Fill[],
  newFills: readonly Fill[],
  fileStartDate: string,
): Question | null {
  const netQty = calculateNetQuantity(fills);
  if (netQty === 0) return null;
  const firstNewFill = newFills.reduce((earliest, fill) => (fill.at < earliest.at ? fill : earliest));
  const lastFillAt = fills.reduce((timeMs, fill) => Math.max(timeMs, fill.at), 0);
  return { contractKey, contract, netQty, fileStartDate, firstNewFill, lastFillAt, fillCount: fills.length };
}

export function getLatestOpeningDate({ fileStartDate }: Question): string {
  return addToDate(fileStartDate, -1, 'days');
}

export function suggestOpeningDate(question: Question): string {
  let date = getLatestOpeningDate(question);
  while (!isTradingDay(date)) date = addToDate(date, -1, 'days');
  return date;
}

function isExpired({ contract }: Question, today: string): boolean {
  return contract.expiry !== null && contract.expiry <= today;
}

/** The answers that fit `question`, the most likely first. */
export function listAnswerTypes(question: Question, today: string): AnswerType[] {
  // The other answers become one fill, which could not hold this quantity.
  if (Math.abs(question.netQty) > MAX_QUANTITY) return ['stillOpen', 'leaveOut'];
  if (!isExpired(question, today)) return ['stillOpen', 'openedEarlier', 'leaveOut'];
  const types: AnswerType[] = ['settled', 'openedEarlier', 'stillOpen', 'leaveOut'];
  return isOption(question.contract.instrumentType) ? ['expiredWorthless', ...types] : types;
}

/** The form of the answers that need a price. */
export function createAnswerFormSchema(
  question: Question,
): z.ZodType<{ pricePaise: number; date: string }, { pricePaise: string; date: string }> {
  const maxPricePaise = MAX_AMOUNT_PAISE / Math.abs(question.netQty);
  return z.object({
    pricePaise: positiveAmountField.refine(
      (paise) => paise <= maxPricePaise,
      'Quantity × price is over 1,000 crore rupees',
    ),
    date: z.iso.date().refine((date) => date <= getLatestOpeningDate(question), 'Choose a day before this file starts'),
  });
}

export function isOpeningAnswerFill(fill: Fill): boolean {
  return fill.id.includes('|openedEarlier');
}

/** The fill that brings the contract to zero, or null for an answer that adds none. */
export function createAnswerFill(question: Question, answer: Answer): Fill | null {
  if (answer.type === 'stillOpen' || answer.type === 'leaveOut') return null;
  const { contractKey, contract, netQty, lastFillAt, fillCount } = question;
  const isOpening = answer.type === 'openedEarlier';
  const settlementAt = contract.expiry ? getSettlementTimeMs(contract.expiry, lastFillAt) : lastFillAt;
  const at = isOpening ? getIstTimeMs(answer.date, MARKET_OPEN_MINUTE) : settlementAt;
  const qty = Math.abs(netQty);
  return {
    // `fillCount` distinguishes the answers that successive imports give for one contract.
    id: createFillId(contractKey, at, `${answer.type}${fillCount}`),
    side: netQty > 0 ? 'sell' : 'buy',
    qty,
    value: 'pricePaise' in answer ? qty * answer.pricePaise : 0,
    at,
    hasTime: !isOpening,
    orderId: null,
    exchange: null,
    source: isOpening ? 'manual' : 'settlement',
    origin: null,
  };
}

/** Gives `answer` to each of `questions` that has none yet and that it fits. */
export function answerRemainingQuestions(
  questions: readonly Question[],
  answers: ReadonlyMap<string, Answer>,
  answer: Answer,
  today: string,
): Map<string, Answer> {
  const fittingQuestions = questions.filter((question) => listAnswerTypes(question, today).includes(answer.type));
  return new Map([...fittingQuestions.map(({ contractKey }) => [contractKey, answer] as const), ...answers]);
}
