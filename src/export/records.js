// The export's JSON records. Each lists its fields, so a key or a secret's id cannot slip in.
import moment from 'moment';
import {getConnectionName} from '../domain/connections';
import {getDurationMs, getMomentMonthKey, listClips, listPhotos} from '../domain/moments';
import {getDayKey, SECOND_MS} from '../domain/time';

const EXPORT_FORMAT_VERSION = 1;

const MEDIA_DIRECTORIES = {photo: 'photos', clip: 'clips'};

/** Returns ISO 8601 text, in UTC unless `offsetMinutes` is given. */
const formatTimestamp = (timeMs, offsetMinutes = 0) =>
  moment.utc(timeMs).utcOffset(offsetMinutes).format();

/** Returns the path of a photo or clip, relative to its month's directory. */
export const getMediaName = (row, {startAt, startOffsetMinutes}) =>
  `${MEDIA_DIRECTORIES[row.kind]}/${getDayKey(startAt, startOffsetMinutes)}-${row.fileName}`;

export const getPictureName = row => `people/${row.fileName}`;

const createPersonRecord = (connection, {state, hasFile}) => {
  const {id, picture} = connection;
  const lastSeenAt = state.presence[id]?.lastSeenAt;
  return {
    id,
    name: connection.peerName,
    nickname: connection.nickname,
    picture: picture && hasFile(picture) ? getPictureName(picture) : null,
    state: connection.state,
    connectedAt: formatTimestamp(connection.createdAt),
    lastSeenAt: lastSeenAt ? formatTimestamp(lastSeenAt) : null,
    findAllowed: connection.findAllowed,
    muted: connection.isMuted,
    hidden: connection.isHidden,
  };
};

/** `source` is `{state, hasFile}`, where `hasFile(row)` tells whether a media file exists. */
export const createOverviewRecord = (source, exportedAt) => {
  const {profile, connections, places, badges, greetings} = source.state;
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: formatTimestamp(exportedAt),
    profile: {name: profile.displayName, createdAt: formatTimestamp(profile.createdAt)},
    people: Object.values(connections).map(connection => createPersonRecord(connection, source)),
    places: Object.values(places).map(({id, name, lat, lng}) => ({id, name, lat, lng})),
    badges: badges.map(({id, connectionId, earnedAt}) => ({
      badge: id,
      personId: connectionId,
      earnedAt: formatTimestamp(earnedAt),
    })),
    greetings: greetings.map(({connectionId, direction, at}) => ({
      personId: connectionId,
      direction,
      at: formatTimestamp(at),
    })),
  };
};

const createMomentRecord = (storedMoment, {state, hasFile}) => {
  const {id, connectionId, startAt, lastSeenAt, startOffsetMinutes} = storedMoment;
  const createMediaRecord = row => ({
    id: row.id,
    file: hasFile(row)
      ? `${getMomentMonthKey(storedMoment)}/${getMediaName(row, storedMoment)}`
      : null,
    addedAt: formatTimestamp(row.createdAt),
  });
  return {
    id,
    personId: connectionId,
    person: getConnectionName(state.connections[connectionId]),
    start: formatTimestamp(startAt, startOffsetMinutes),
    end: formatTimestamp(lastSeenAt, storedMoment.endOffsetMinutes),
    durationSeconds: Math.round(getDurationMs(storedMoment) / SECOND_MS),
    ongoing: storedMoment.state === 'open',
    addedByYou: storedMoment.isManual,
    favorite: storedMoment.favorite,
    note: storedMoment.note,
    photos: listPhotos(storedMoment).map(createMediaRecord),
    clips: listClips(storedMoment).map(row => ({
      ...createMediaRecord(row),
      durationSeconds: row.durationMs / SECOND_MS,
    })),
    locations: storedMoment.points.map(({lat, lng, accuracyM, placeId, recordedAt}) => ({
      placeId,
      place: state.places[placeId]?.name ?? null,
      lat,
      lng,
      accuracyMeters: accuracyM,
      recordedAt: formatTimestamp(recordedAt),
    })),
  };
};

export const createMonthRecord = (monthKey, source) => ({
  month: monthKey,
  coverPhotoId: source.state.books[monthKey]?.coverMediaId ?? null,
  moments: source.state.moments[monthKey].map(item => createMomentRecord(item, source)),
});
