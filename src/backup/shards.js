import {Buffer} from 'buffer';
import {z} from 'zod';
import {toHex} from './keys';
import {monthKeySchema, parseJson, validate} from './validation';

// Records are validated after migration, so these schemas describe only the envelope.
const mainShardSchema = z.object({slices: z.looseObject({}), secrets: z.unknown()});
const monthShardSchema = z.object({monthKey: monthKeySchema, moments: z.unknown()});

/** Returns `{id, byteCount, bytes}` for the main shard, then for each month in ascending order. */
export const encodeShards = (crypto, {state: {moments, ...slices}, secrets}) => {
  const months = Object.keys(moments)
    .sort()
    .map(monthKey => ({monthKey, moments: moments[monthKey]}));
  return [{slices, secrets}, ...months].map(value => {
    const bytes = Buffer.from(JSON.stringify(value));
    return {id: toHex(crypto.sha256(bytes)), byteCount: bytes.length, bytes};
  });
};

/** The inverse of `encodeShards`, from the bytes of each shard. */
export const decodeShards = ([mainShard, ...monthShards]) => {
  const {slices, secrets} = validate(mainShardSchema, parseJson(mainShard));
  const months = monthShards.map(bytes => validate(monthShardSchema, parseJson(bytes)));
  const moments = Object.fromEntries(months.map(month => [month.monthKey, month.moments]));
  return {state: {...slices, moments}, secrets};
};
