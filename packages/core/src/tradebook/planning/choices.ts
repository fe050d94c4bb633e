import type { Allocation } from '../../trades/schema';
import type { Answer } from './questions';

/** What the user decides in the preview. */
export interface ImportChoices {
  /** By contract key. */
  answers: ReadonlyMap<string, Answer>;
  replacesManualTrades: boolean;
  /** Replaces a contract's day that was imported from another report of the broker. */
  replacesOtherReports: boolean;
  restoresDeletedTrades: boolean;
  /** Allows new fills to change the pairing of trades that the user has edited. */
  rematchesEditedTrades: boolean;
  linksSpreads: boolean;
  acknowledgesOldFlags: boolean;
  /** Stored on each trade that this import closes. */
  allocations: Allocation[];
}

export const DEFAULT_CHOICES: ImportChoices = {
  answers: new Map(),
  replacesManualTrades: true,
  replacesOtherReports: false,
  restoresDeletedTrades: false,
  rematchesEditedTrades: false,
  linksSpreads: false,
  acknowledgesOldFlags: true,
  allocations: [],
};
