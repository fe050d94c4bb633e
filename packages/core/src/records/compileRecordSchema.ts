import type { StoredRecord } from './collections';

import { z } from 'zod';

import { memoize } from '../collections/memoize';

/** An equivalent schema that validates thousands of records several times faster. It is compiled on first use. */
export const compileRecordSchema = memoize((schema: z.ZodType<StoredRecord>) => z.compile(schema));
