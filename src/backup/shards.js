import {Buffer} from 'buffer';
import {z} from 'zod';
import {toHex} from './keys';
import {monthKeySchema, parseJson, validate} from './validation';

// Records are validated after migration, so these schemas describe only the envelope.
const mainShardSchema = z.object({slices: z.looseObject({}), secrets: z.unknown()});
const monthShardSchema = z.object({monthKey: monthKeySchema, moments: z.unknown()});

/** Returns the value of the main shard, then that of each month in ascending order. */
export const splitIntoShards = ({state: {moments, ...slices}, secrets}) => [
  {slices, secrets},
  ...Object.keys(moments)
    .sort()
    .map(monthKey => ({monthKey, moments: moments[monthKey]})),
];

export const encodeShard = (crypto, value) => {
  const bytes = Buffer.from(JSON.stringify(value));
  return {id: toHex(crypto.sha256(bytes)), byteCount: bytes.length, bytes};
};

/** Returns `{state, secrets}` from the bytes of each shard, in the order of `splitIntoShards`. */
export const decodeShards = ([mainShard, ...monthShards]) => {
  const {slices, secrets} = validate(mainShardSchema, parseJson(mainShard));
  const months = monthShards.map(bytes => validate(monthShardSchema, parseJson(bytes)));
  const moments = Object.fromEntries(months.map(month => [month.monthKey, month.moments]));
  return {state: {...slices, moments}, secrets};
};
