import {Buffer} from 'buffer';
import {z} from 'zod';
import {CodedError} from '../domain/CodedError';
import {sumByteCounts} from './chunks';

const MAX_STATE_BYTE_COUNT = 256 * 1024 * 1024;
const MIN_TIME_MS = Date.UTC(1000, 0, 1);
const MAX_TIME_MS = Date.UTC(9999, 0, 1);

export const idSchema = z.string().regex(/^[a-z\d][a-z\d-]{0,63}$/i);
export const timeSchema = z.number().min(MIN_TIME_MS).max(MAX_TIME_MS);
export const monthKeySchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
const countSchema = z.int().min(0);

export const commitSchema = z.object({
  id: idSchema,
  writerId: idSchema,
  createdAt: timeSchema,
  formatVersion: z.int().min(1),
  momentCount: countSchema,
  mediaCount: countSchema,
  shards: z
    .array(z.object({id: z.string().regex(/^[\da-f]{64}$/), byteCount: z.int().min(1)}))
    .min(1)
    .refine(shards => sumByteCounts(shards) <= MAX_STATE_BYTE_COUNT),
});

/** Returns `value` as parsed by `schema`. Throws DAMAGED. */
export const validate = (schema, value) => {
  const {data, error} = schema.safeParse(value);
  if (error) {
    const [{path, code}] = error.issues;
    throw new CodedError('DAMAGED', `Backup content has the issue ${code} at ${path.join('.')}`);
  }
  return data;
};

export const parseJson = bytes => {
  try {
    return JSON.parse(Buffer.from(bytes).toString());
  } catch {
    // The parser's message quotes its input, which is private.
    throw new CodedError('DAMAGED', `Object of ${bytes.length} bytes is not JSON`);
  }
};
