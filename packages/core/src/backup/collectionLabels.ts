import type { CollectionName } from '../records/collections';

export const COLLECTION_LABELS: Record<CollectionName, string> = {
  settings: 'Settings',
  disciplineRules: 'Discipline rules',
  trades: 'Trades',
  flagAcknowledgements: 'Acknowledged flags',
  goals: 'Goals',
  goalContributions: 'Goal contributions',
  expenseCategories: 'Expense categories',
  expenses: 'Expenses',
  assets: 'Assets',
  loans: 'Loans',
  netWorthSnapshots: 'Net worth history',
  healthEntries: 'Water and steps',
  gymSessions: 'Workouts',
  briefings: 'Briefings',
};
