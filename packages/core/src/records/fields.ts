import { customAlphabet } from 'nanoid/non-secure';
import { z } from 'zod';

import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';

/** An id is also a Firestore document id, which cannot contain a slash, be `.` or `..`, or match `__*__`. */
export const idSchema = z.string().regex(/^(?!\.\.?$|__.*__$)[^/]{1,300}$/);
export const dateSchema = z.iso.date();
export const timeMsSchema = z.int().min(0).max(Date.UTC(9999, 0));
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);
export const paiseSchema = z.int().min(0).max(MAX_AMOUNT_PAISE);
export const percentSchema = z.number().min(0).max(100);

export const baseRecordSchema = z.object({
  id: idSchema,
  updatedAt: timeMsSchema,
  deleted: z.literal(false),
  ownerId: z.string().nullable(),
});

export const tombstoneSchema = baseRecordSchema.extend({
  deleted: z.literal(true),
  /** The imported fills of a trade that the user deleted, which a later import skips. Otherwise empty. */
  fillIds: z.array(z.string()),
});

export type Tombstone = z.infer<typeof tombstoneSchema>;

/** A record without the fields that the store sets on every write. */
export type Draft<Value> = Omit<Value, 'updatedAt' | 'deleted' | 'ownerId'>;

/** Hermes has no `crypto.getRandomValues`; record ids need uniqueness, not secrecy. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
