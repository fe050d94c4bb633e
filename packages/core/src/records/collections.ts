import type { z } from 'zod';
import type { Tombstone } from './fields';

import { disciplineRulesSchema, flagAcknowledgementSchema } from '../discipline/schema';
import { expenseCategorySchema, expenseSchema } from '../expenses/schema';
import { goalContributionSchema, goalSchema } from '../goals/schema';
import { gymSessionSchema, healthEntrySchema } from '../health/schema';
import { briefingSchema } from '../insights/schema';
import { assetSchema, loanSchema, netWorthSnapshotSchema } from '../netWorth/schema';
import { settingsSchema } from '../settings/schema';
import { tradeSchema } from '../trades/schema';

export const COLLECTION_SCHEMAS = {
  settings: settingsSchema,
  disciplineRules: disciplineRulesSchema,
  trades: tradeSchema,
  flagAcknowledgements: flagAcknowledgementSchema,
  goals: goalSchema,
  goalContributions: goalContributionSchema,
  expenseCategories: expenseCategorySchema,
  expenses: expenseSchema,
  assets: assetSchema,
  loans: loanSchema,
  netWorthSnapshots: netWorthSnapshotSchema,
  healthEntries: healthEntrySchema,
  gymSessions: gymSessionSchema,
  briefings: briefingSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

type RecordsByCollection = { [Name in CollectionName]: z.infer<(typeof COLLECTION_SCHEMAS)[Name]> };

export type LiveRecord<Name extends CollectionName = CollectionName> = RecordsByCollection[Name];

export type StoredRecord<Name extends CollectionName = CollectionName> = LiveRecord<Name> | Tombstone;
