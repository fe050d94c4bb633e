import type { Fill } from '../../trades/schema';
import type { ImportChoices } from './choices';
import type { JournalIndex } from './journalIndex';

import { groupBy, sumBy } from '../../collections/arrays';
import { getContractDayKey, hasContentIdentity } from '../fillIds';

export interface FillSelection {
  newFills: Fill[];
  /** The stored fills that `newFills` supersede. */
  replacedFills: Fill[];
  /** These two count what the user can choose to import, whatever the current choice. */
  deletedFillCount: number;
  otherReportFillCount: number;
}

/** Ids are comparable within one scheme. A copy of a report whose trade ids a spreadsheet destroyed has its own. */
function getIdScheme(dayFills: readonly Fill[]): string {
  return `${dayFills[0]?.origin?.report} ${dayFills.every(({ id }) => hasContentIdentity(id))}`;
}

function selectDayFills(
  fileFills: Fill[],
  storedFills: Fill[],
  deletedIds: ReadonlySet<string>,
  choices: ImportChoices,
): FillSelection {
  if (storedFills.length > 0 && getIdScheme(storedFills) !== getIdScheme(fileFills)) {
    const [newFills, replacedFills] = choices.replacesOtherReports ? [fileFills, storedFills] : [[], []];
    return { newFills, replacedFills, deletedFillCount: 0, otherReportFillCount: fileFills.length };
  }

  const storedFillsById = new Map(storedFills.map((fill) => [fill.id, fill]));
  // Another report gave the deleted fills other ids.
  const isDayDeleted =
    storedFills.length === 0 && deletedIds.size > 0 && !fileFills.some(({ id }) => deletedIds.has(id));
  // Part of a split fill can remain in a live trade.
  const isDeleted = ({ id, qty }: Fill): boolean =>
    isDayDeleted || (deletedIds.has(id) && (storedFillsById.get(id)?.qty ?? 0) < qty);

  const deletedFills = fileFills.filter(isDeleted);
  const restoredFills = choices.restoresDeletedTrades ? deletedFills : [];
  return {
    newFills: [...fileFills.filter((fill) => !storedFillsById.has(fill.id) && !isDeleted(fill)), ...restoredFills],
    replacedFills: restoredFills.flatMap(({ id }) => storedFillsById.get(id) ?? []),
    deletedFillCount: deletedFills.length,
    otherReportFillCount: 0,
  };
}

/** Decides which of one contract's `fileFills` enter the journal, given the `storedFills` of earlier imports. */
export function selectFills(
  fileFills: readonly Fill[],
  storedFills: readonly Fill[],
  { deletedFillIdsByDayKey }: JournalIndex,
  choices: ImportChoices,
): FillSelection {
  const storedFillsByDayKey = groupBy(storedFills, ({ id }) => getContractDayKey(id));
  const days = Array.from(
    groupBy(fileFills, ({ id }) => getContractDayKey(id)),
    ([dayKey, fills]) =>
      selectDayFills(
        fills,
        storedFillsByDayKey.get(dayKey) ?? [],
        new Set(deletedFillIdsByDayKey.get(dayKey)),
        choices,
      ),
  );
  return {
    newFills: days.flatMap((day) => day.newFills),
    replacedFills: days.flatMap((day) => day.replacedFills),
    deletedFillCount: sumBy(days, (day) => day.deletedFillCount),
    otherReportFillCount: sumBy(days, (day) => day.otherReportFillCount),
  };
}
