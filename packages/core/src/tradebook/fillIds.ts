/**
 * An imported fill's id is `{contract key}|{day number}|{identity within the day}`, and a trade takes the id of its
 * first fill. Ids depend only on the file's content, so every device derives the same ones.
 */
import type { Contract } from '../trades/schema';

import { getDayNumber } from '../time/ist';

/** Fills match within one key. It has no slash, because it becomes part of a record id. */
export function createContractKey(broker: string, { underlying, expiry, strike, optionType }: Contract): string {
  const parts = [broker.toLowerCase(), underlying, expiry, strike, optionType].filter((part) => part !== null);
  return parts.join(':').replace(/[/|]/g, '-');
}

export function createFillId(contractKey: string, timeMs: number, identity: string): string {
  return `${contractKey}|${getDayNumber(timeMs)}|${identity}`;
}

export function getContractKey(fillId: string): string {
  return fillId.slice(0, fillId.indexOf('|'));
}

/** Shared by the fills of one contract on one day. */
export function getContractDayKey(fillId: string): string {
  return fillId.slice(0, fillId.lastIndexOf('|'));
}

/** For a row without a trade id. It omits the seconds, which a spreadsheet drops when it saves a timestamp. */
export function createContentIdentity(qty: number, value: number, secondOfDay: number): string {
  return `${qty}@${value}@${Math.floor(secondOfDay / 60)}`;
}

export function hasContentIdentity(fillId: string): boolean {
  return fillId.includes('@', fillId.lastIndexOf('|'));
}
