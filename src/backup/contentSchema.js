// Every record is a looseObject: a field that a schema does not name is restored unchanged.
// Ranges are those of the types, not of the forms, so that whatever the app stores also restores.
import {z} from 'zod';
import {getMomentMonthKey} from '../domain/moments';
import {listMediaRows} from '../storage/references';
import {idSchema, monthKeySchema, timeSchema} from './validation';

const MAX_MEDIA_BYTE_COUNT = 256 * 1024 * 1024;
const MAX_TEXT_LENGTH = 10_000;
const EXTENSIONS_BY_KIND = {photo: ['jpg', 'png', 'gif'], clip: ['m4a']};

const textSchema = z.string().max(MAX_TEXT_LENGTH);
const offsetMinutesSchema = z.number().gt(-1440).lt(1440);
const coordinateFields = {lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180)};

const createTableSchema = rowSchema =>
  z
    .record(idSchema, rowSchema)
    .refine(rowsById => Object.entries(rowsById).every(([id, row]) => row.id === id));

const mediaFields = {
  id: idSchema,
  fileName: z.string(),
  byteCount: z.int().min(0).max(MAX_MEDIA_BYTE_COUNT),
  createdAt: timeSchema,
};
const photoSchema = z.looseObject({...mediaFields, kind: z.literal('photo')});
const clipSchema = z.looseObject({
  ...mediaFields,
  kind: z.literal('clip'),
  durationMs: z.number().min(0),
  levels: z.array(z.number()),
});

const pointSchema = z.looseObject({
  id: idSchema,
  ...coordinateFields,
  accuracyM: z.number().min(0),
  placeId: idSchema.nullable(),
  recordedAt: timeSchema,
});

const momentSchema = z
  .looseObject({
    id: idSchema,
    connectionId: idSchema,
    startAt: timeSchema,
    endAt: timeSchema.nullable(),
    lastSeenAt: timeSchema,
    startOffsetMinutes: offsetMinutesSchema,
    endOffsetMinutes: offsetMinutesSchema,
    state: z.enum(['open', 'closed']),
    favorite: z.boolean(),
    note: textSchema.nullable(),
    notifiedAt: timeSchema.nullable(),
    isManual: z.boolean(),
    media: z.array(z.discriminatedUnion('kind', [photoSchema, clipSchema])),
    points: z.array(pointSchema),
  })
  .refine(moment => moment.startAt <= moment.lastSeenAt);

const connectionSchema = z.looseObject({
  id: idSchema,
  peerProfileId: idSchema,
  peerName: textSchema,
  nickname: textSchema.nullable(),
  picture: photoSchema.nullable(),
  colorIndex: z.int().min(0),
  state: z.enum(['pending', 'active', 'paused', 'removed']),
  createdAt: timeSchema,
  findAllowed: z.boolean(),
  isMuted: z.boolean(),
  isHidden: z.boolean(),
  secretId: idSchema.nullable(),
});

const slicesSchema = z.looseObject({
  profile: z.looseObject({
    id: idSchema,
    displayName: textSchema,
    createdAt: timeSchema,
    detectionEnabled: z.boolean(),
    notificationsEnabled: z.boolean(),
  }),
  settings: z.looseObject({
    colorScheme: z.enum(['system', 'light', 'dark']),
    textScale: z.number().min(0.5).max(4),
    appLockEnabled: z.boolean(),
  }),
  connections: createTableSchema(connectionSchema),
  presence: z.record(idSchema, z.looseObject({lastSeenAt: timeSchema.nullable()})),
  moments: z.record(monthKeySchema, z.array(momentSchema)),
  places: createTableSchema(z.looseObject({id: idSchema, name: textSchema, ...coordinateFields})),
  books: z.record(monthKeySchema, z.looseObject({coverMediaId: idSchema.nullable()})),
  badges: z.array(
    z.looseObject({id: textSchema, connectionId: idSchema.nullable(), earnedAt: timeSchema}),
  ),
  highlight: z.looseObject({weekKey: textSchema, momentId: idSchema.nullable()}).nullable(),
  greetings: z.array(
    z.looseObject({
      id: idSchema,
      connectionId: idSchema,
      direction: z.enum(['sent', 'received']),
      at: timeSchema,
    }),
  ),
});

const hasConsistentMoments = ({moments, connections}) => {
  const momentIds = Object.values(moments).flatMap(month => month.map(moment => moment.id));
  return (
    new Set(momentIds).size === momentIds.length &&
    Object.entries(moments).every(([monthKey, month]) =>
      month.every(
        moment =>
          getMomentMonthKey(moment) === monthKey && Object.hasOwn(connections, moment.connectionId),
      ),
    )
  );
};

// A file name is a validated id with a known extension, so it cannot leave the media directory.
const hasConsistentMedia = state => {
  const rows = listMediaRows(state);
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return rows.every(
    ({id, kind, fileName, byteCount}) =>
      EXTENSIONS_BY_KIND[kind].some(extension => fileName === `${id}.${extension}`) &&
      fileName === rowsById.get(id).fileName &&
      byteCount === rowsById.get(id).byteCount,
  );
};

const pairingSecretSchema = z.object({
  myHalf: z.base64().length(24),
  peerHalf: z.base64().length(24),
  sharedKey: z.base64().length(44),
});

export const contentSchema = z.object({
  // The pipe runs only if every record is valid, which the two refinements rely on.
  state: slicesSchema.pipe(z.any().refine(hasConsistentMoments).refine(hasConsistentMedia)),
  secrets: z.record(idSchema, pairingSecretSchema),
});
