import { z } from 'zod';

/** ISO 8601 with `Z` or an offset, as epoch milliseconds. */
export const timestampSchema = z.iso.datetime({ offset: true }).transform(Date.parse);
