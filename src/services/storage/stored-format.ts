import { attempt } from 'es-toolkit';
import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeData(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Null when `text` is absent, is not JSON, has another format version or fails `schema`. */
export function deserializeData<Data>(text: string | null, schema: z.ZodType<Data>): Data | null {
  if (text === null) return null;
  const [, data] = attempt(() => schema.parse(envelopeSchema.parse(JSON.parse(text)).data));
  return data;
}
