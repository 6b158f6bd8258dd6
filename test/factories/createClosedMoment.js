import {randomUUID} from 'node:crypto';
import {createMoment} from '../../src/domain/moments';
import {HOUR_MS} from '../../src/domain/time';

/** `startAt` is epoch milliseconds or an ISO 8601 string. */
export const createClosedMoment = ({
  id = randomUUID(),
  connectionId = randomUUID(),
  startAt = '2026-10-10T12:00:00Z',
  durationMs = HOUR_MS,
  offsetMinutes = 0,
  ...fields
} = {}) => {
  const moment = createMoment({
    id,
    connectionId,
    startAt: new Date(startAt).getTime(),
    offsetMinutes,
  });
  const endAt = moment.startAt + durationMs;
  return {...moment, state: 'closed', endAt, lastSeenAt: endAt, ...fields};
};

export const createPhotoRow = ({id = randomUUID(), ...fields} = {}) => ({
  id,
  kind: 'photo',
  fileName: `${id}.jpg`,
  byteCount: 3,
  createdAt: Date.parse('2026-10-10T12:30:00Z'),
  ...fields,
});

export const createClipRow = ({id = randomUUID(), ...fields} = {}) => ({
  ...createPhotoRow({id}),
  kind: 'clip',
  fileName: `${id}.m4a`,
  durationMs: 4000,
  levels: [10, 60, 90, 40],
  ...fields,
});
