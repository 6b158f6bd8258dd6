import {getMonthKey, HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {ACTIVITIES, PEOPLE} from './catalog';
import {createRandom} from './createRandom';

const SEED = 3;
const DAY_COUNT = 730;
const DEFAULT_PHOTO_FREQUENCY = 0.25;
const MIN_SCENE_INTERVAL_COUNT = 4;

const getDayStart = (nowMs, daysAgo) => {
  const today = new Date(nowMs);
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() - daysAgo);
};

const isAvailable = (name, daysAgo) =>
  daysAgo <= (PEOPLE[name].firstDaysAgo ?? Infinity) && daysAgo >= (PEOPLE[name].lastDaysAgo ?? 0);

const isFeaturedOn = (activity, daysAgo) => activity.featuredDaysAgo?.includes(daysAgo) ?? false;

const isPossibleOn = ({weekdays, months}, date) =>
  (weekdays?.includes(date.getDay()) ?? true) && (months?.includes(date.getMonth() + 1) ?? true);

const haveConflict = (first, second) =>
  first.startAt < second.endAt + HOUR_MS &&
  second.startAt < first.endAt + HOUR_MS &&
  first.people.some(name => second.people.includes(name));

const createOuting = (activity, date, daysAgo, random) => {
  const {scenes, featuredScenes, hours, photoFrequency = DEFAULT_PHOTO_FREQUENCY} = activity;
  const isFeatured = isFeaturedOn(activity, daysAgo);
  const hasPhotos = isFeatured || random.chance(photoFrequency);
  const startAt = Math.round(date.getTime() + (hours[0] + random(-0.5, 0.5)) * HOUR_MS);
  const pickScenes = () => [...new Set([random.pick(scenes), random.pick(scenes), scenes[0]])];
  return {
    activity,
    isFeatured,
    people: activity.people.filter(name => isAvailable(name, daysAgo)),
    startAt,
    endAt: Math.round(startAt + hours[1] * random(0.7, 1.15) * HOUR_MS),
    scenes: isFeatured
      ? (featuredScenes?.[daysAgo] ?? scenes)
      : pickScenes().filter(scene => hasPhotos && scene),
    favorite: isFeatured || random.chance(hasPhotos ? 0.5 : 0.02),
    clipDurationMs:
      isFeatured || random.chance(hasPhotos ? 0.2 : 0) ? Math.round(random(4000, 10_000)) : null,
    place: hasPhotos || random.chance(0.2) ? activity.place : undefined,
  };
};

const listDayOutings = (nowMs, daysAgo, random) => {
  const date = getDayStart(nowMs, daysAgo);
  const activities = [
    ...ACTIVITIES.filter(activity => isFeaturedOn(activity, daysAgo)),
    ...ACTIVITIES.filter(
      activity => isPossibleOn(activity, date) && random.chance(activity.frequency),
    ),
  ];
  const outings = [];
  for (const activity of activities) {
    const outing = createOuting(activity, date, daysAgo, random);
    if (outing.people.length > 1 && !outings.some(other => haveConflict(outing, other))) {
      outings.push(outing);
    }
  }
  return outings;
};

/** Uses each note once: on the featured outings first, then evenly across the others. */
const assignNotes = (outings, notes) => {
  const featured = outings.filter(outing => outing.isFeatured);
  const others = outings.filter(outing => !outing.isFeatured);
  const step = Math.ceil(others.length / Math.max(1, notes.length - featured.length));
  [...featured, ...others.filter((_, index) => index % step === 0)].forEach((outing, index) => {
    outing.note = notes[index];
    // Two noted outings in three are favorites with photos, so that most books have a cover.
    if (!outing.isFeatured && index % 3 !== 2) {
      outing.favorite = true;
      outing.place = outing.activity.place;
      outing.scenes = outing.activity.scenes.slice(0, 1 + (index % 2));
    }
  });
};

/** Removes the scenes that Memories or a book would show twice. Featured outings keep theirs. */
const removeRepeatedScenes = outings => {
  const shownScenes = [];
  for (const outing of outings) {
    const monthKey = getMonthKey(outing.startAt, 0);
    const usedNames = shownScenes
      .filter((scene, index) => scene.monthKey === monthKey || index < MIN_SCENE_INTERVAL_COUNT)
      .map(scene => scene.name);
    if (!outing.isFeatured) {
      outing.scenes = [...new Set([...outing.scenes, ...outing.activity.scenes])]
        .filter(name => !usedNames.includes(name))
        .slice(0, outing.scenes.length);
    }
    shownScenes.unshift(...outing.scenes.map(name => ({name, monthKey})));
  }
};

/** Returns two years of everyone's outings before the day of `nowMs`, newest day first. */
export const listOutings = nowMs => {
  const random = createRandom(SEED);
  const outings = Array.from({length: DAY_COUNT}, (_, index) =>
    listDayOutings(nowMs, index + 1, random),
  ).flat();
  for (const activity of ACTIVITIES) {
    const matches = outings.filter(outing => outing.activity === activity);
    assignNotes(matches, activity.notes);
  }
  removeRepeatedScenes(outings.filter(outing => outing.people.includes('Sam')));
  return outings;
};

/** Returns `count` plain outings: each morning, one with each of `peerNames` in turn. */
export const listMorningOutings = (nowMs, ownerName, peerNames, count) =>
  Array.from({length: count}, (_, index) => {
    const peerIndex = index % peerNames.length;
    const date = getDayStart(nowMs, 1 + Math.floor(index / peerNames.length));
    const startAt = date.getTime() + 6 * HOUR_MS + peerIndex * 30 * MINUTE_MS;
    const endAt = startAt + (5 + (index % 23)) * MINUTE_MS;
    return {people: [ownerName, peerNames[peerIndex]], startAt, endAt, scenes: []};
  });
