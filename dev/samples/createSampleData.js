import {Buffer} from 'buffer';
import {deriveSharedKey} from '../../src/bluetooth/keys';
import {createConnection} from '../../src/domain/connections';
import {createMoment, getMomentMonthKey} from '../../src/domain/moments';
import {HALF_BYTE_COUNT} from '../../src/domain/pairingCode';
import {MINUTE_MS} from '../../src/domain/time';
import {EMPTY_PRESENCE} from '../../src/redux/presence/slice';
import {encodePairingSecret, getPairingSecretName} from '../../src/storage/secrets';
import {createCrypto} from '../phone/createCrypto';
import {PEOPLE, PLACES} from './catalog';
import {chooseCovers} from './chooseCovers';
import {encodeClip, getSyntheticLevel} from './clips';
import {listMorningOutings, listOutings} from './listOutings';

const LARGE_MOMENT_COUNT = 10_000;
const CLIP_LEVEL_COUNT = 40;

const cryptoService = createCrypto();
const hashText = text => Buffer.from(cryptoService.sha256(Buffer.from(text)));

// Ids and halves derive from names, so that the two phones agree on them.
const deriveUuid = text =>
  hashText(text)
    .toString('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

const deriveHalf = (name, peerName) => hashText(`${name} ${peerName}`).subarray(0, HALF_BYTE_COUNT);

const getOffsetMinutes = timeMs => -new Date(timeMs).getTimezoneOffset();

const createPlace = name => {
  const [lat, lng] = PLACES[name];
  return {id: deriveUuid(name), name, lat, lng};
};

const createPoint = (placeName, recordedAt) => {
  const {id: placeId, lat, lng} = createPlace(placeName);
  return {id: cryptoService.randomUuid(), lat, lng, accuracyM: 100, placeId, recordedAt};
};

const createMedia = ({scenes, clipDurationMs: durationMs, startAt}, sceneBlobs, files) => {
  const addFile = (kind, extension, blob, index) => {
    const id = cryptoService.randomUuid();
    const fileName = `${id}.${extension}`;
    files[fileName] = blob;
    return {id, kind, fileName, byteCount: blob.size, createdAt: startAt + index * MINUTE_MS};
  };
  const rows = scenes.map((scene, index) => addFile('photo', 'jpg', sceneBlobs[scene], index));
  if (durationMs) {
    const levels = Array.from({length: CLIP_LEVEL_COUNT}, (_, index) =>
      Math.round(100 * getSyntheticLevel(startAt + (index * durationMs) / CLIP_LEVEL_COUNT)),
    );
    const blob = new Blob([encodeClip(durationMs)]);
    rows.push({...addFile('clip', 'm4a', blob, rows.length), durationMs, levels});
  }
  return rows;
};

/** Returns one moment for each peer. They arrive in turn, and the first one has the content. */
const createMoments = (outing, peerNames, sceneBlobs, files) =>
  peerNames.map((peerName, index) => {
    const startAt = outing.startAt + index * 6 * MINUTE_MS;
    const endAt = outing.endAt - index * 4 * MINUTE_MS;
    return {
      ...createMoment({
        id: cryptoService.randomUuid(),
        connectionId: deriveUuid(`connection ${peerName}`),
        startAt,
        offsetMinutes: getOffsetMinutes(startAt),
      }),
      state: 'closed',
      endAt,
      lastSeenAt: endAt,
      endOffsetMinutes: getOffsetMinutes(endAt),
      notifiedAt: startAt,
      ...(index === 0 && {
        favorite: outing.favorite ?? false,
        note: outing.note ?? null,
        media: createMedia(outing, sceneBlobs, files),
        points: outing.place ? [createPoint(outing.place, startAt)] : [],
      }),
    };
  });

const addConnection = ({state, secrets}, {ownerName, peerName, moments, nowMs}) => {
  const id = deriveUuid(`connection ${peerName}`);
  const secretId = cryptoService.randomUuid();
  const {colorIndex, lastDaysAgo} = PEOPLE[peerName];
  const ownMoments = moments.filter(moment => moment.connectionId === id);
  const createdAt = ownMoments[0]?.startAt ?? nowMs;
  const [myHalf, peerHalf] = [deriveHalf(ownerName, peerName), deriveHalf(peerName, ownerName)];
  const sharedKey = deriveSharedKey(cryptoService, myHalf, peerHalf);

  secrets[getPairingSecretName(secretId)] = encodePairingSecret({myHalf, peerHalf, sharedKey});
  state.presence[id] = {...EMPTY_PRESENCE, lastSeenAt: ownMoments.at(-1)?.endAt ?? null};
  state.connections[id] = {
    ...createConnection({id, peerProfileId: deriveUuid(peerName), peerName, colorIndex, createdAt}),
    state: lastDaysAgo ? 'paused' : 'active',
    secretId,
  };
};

/**
 * Returns `{state, secrets, files}` for one phone. `kind` is 'onboarded' (a profile only),
 * 'paired' (connected to `partnerName`), 'sample' (two years) or 'large' (10,000 moments).
 */
export const createSampleData = ({kind, ownerName, partnerName, nowMs, sceneBlobs}) => {
  const files = {};
  const listPeers = outing => outing.people.filter(name => name !== ownerName);
  const toMoments = outing => createMoments(outing, listPeers(outing), sceneBlobs, files);

  const outings = ['sample', 'large'].includes(kind)
    ? listOutings(nowMs).filter(outing => outing.people.includes(ownerName))
    : [];
  const peerNames =
    kind === 'onboarded' ? [] : [...new Set([partnerName, ...outings.flatMap(listPeers)])];
  const moments = outings.flatMap(toMoments);
  if (kind === 'large') {
    const activeNames = peerNames.filter(name => !PEOPLE[name].lastDaysAgo);
    const count = LARGE_MOMENT_COUNT - moments.length;
    moments.push(...listMorningOutings(nowMs, ownerName, activeNames, count).flatMap(toMoments));
  }
  moments.sort((first, second) => first.startAt - second.startAt);

  const places = outings.filter(outing => outing.place).map(outing => createPlace(outing.place));
  const momentsByMonth = {...Object.groupBy(moments, getMomentMonthKey)};
  const state = {
    profile: {
      id: deriveUuid(ownerName),
      displayName: ownerName,
      createdAt: moments[0]?.startAt ?? nowMs,
      isOnboarded: true,
      detectionEnabled: true,
      notificationsEnabled: true,
    },
    connections: {},
    presence: {},
    moments: momentsByMonth,
    books: chooseCovers(momentsByMonth, files),
    places: Object.fromEntries(places.map(place => [place.id, place])),
  };
  const data = {state, secrets: {}, files};
  peerNames.forEach(peerName => addConnection(data, {ownerName, peerName, moments, nowMs}));
  return data;
};
