import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createMedium} from '../../test/simulation/createMedium';
import {createScheduler} from '../../test/simulation/createScheduler';
import {createSampleData} from '../samples/createSampleData';
import {renderScene, SCENE_NAMES} from '../samples/renderScene';
import {createPhone} from './createPhone';
import {createSavedStore} from './createSavedStore';

const TICK_INTERVAL_MS = 100;
const RADIO_SEED = 1;
const OWNER_NAMES = {A: ['Sam', 'Maya'], B: ['Maya', 'Sam']};

// Simulating and rendering every sighting of a day takes minutes. In a long skip the phones are
// therefore in range for only a part of each interval, whose gap is too short to end a moment.
const MIN_SAMPLED_SKIP_MS = HOUR_MS;
const SAMPLE_INTERVAL_MS = 8 * MINUTE_MS;
const SAMPLE_DURATION_MS = 20 * SECOND_MS;

// Unlike setTimeout, a message is not delayed by 4 ms.
const createMicrotaskFlusher = () => {
  const {port1, port2} = new MessageChannel();
  return () =>
    new Promise(resolve => {
      port1.onmessage = resolve;
      port2.postMessage(null);
    });
};

const renderScenes = async () =>
  Object.fromEntries(
    await Promise.all(SCENE_NAMES.map(async name => [name, await renderScene(name)])),
  );

/** The two phones and what they share. `query` may set `startTime`, `osA` and `osB`. */
export const createPreview = query => {
  const initialOffsetMs = query.has('startTime')
    ? Date.parse(query.get('startTime')) - Date.now()
    : 0;
  const store = createSavedStore(
    'preview',
    {distance: 'near', screenSize: '390x844', clockOffsetMs: initialOffsetMs},
    {isBusy: false},
  );
  const getTargetTimeMs = () => Date.now() + store.getState().clockOffsetMs;
  const scheduler = createScheduler({
    startTimeMs: getTargetTimeMs(),
    flushMicrotasks: createMicrotaskFlusher(),
  });
  const medium = createMedium({scheduler, seed: RADIO_SEED});
  const createPhoneById = id =>
    createPhone({id, defaultOs: query.get(`os${id}`) ?? 'android', medium});
  const phones = {A: createPhoneById('A'), B: createPhoneById('B')};

  // Each synchronization starts after the previous one, so that no interval is counted twice.
  let lastSynchronization = Promise.resolve();
  const synchronizeClock = () => {
    lastSynchronization = lastSynchronization
      .then(() => scheduler.advanceTime(Math.max(0, getTargetTimeMs() - scheduler.now())))
      .catch(console.error);
    return lastSynchronization;
  };

  const runClock = () => synchronizeClock().then(() => setTimeout(runClock, TICK_INTERVAL_MS));

  const runTask = async task => {
    store.setState({isBusy: true});
    try {
      await task();
    } finally {
      store.setState({isBusy: false});
    }
  };

  const setRadioDistance = distance =>
    medium.setDistance(phones.A.system, phones.B.system, distance);

  const setDistance = distance => {
    setRadioDistance(distance);
    store.setState({distance});
  };

  const skipTime = durationMs => {
    store.setState({clockOffsetMs: store.getState().clockOffsetMs + durationMs});
    return synchronizeClock();
  };

  const skipTimeWithSampling = async durationMs => {
    let remainingMs = durationMs;
    while (remainingMs > SAMPLE_INTERVAL_MS + SAMPLE_DURATION_MS) {
      await skipTime(SAMPLE_DURATION_MS);
      setRadioDistance('outOfRange');
      await skipTime(SAMPLE_INTERVAL_MS - SAMPLE_DURATION_MS);
      setRadioDistance(store.getState().distance);
      remainingMs -= SAMPLE_INTERVAL_MS;
    }
    await skipTime(remainingMs);
  };

  const loadData = async kind => {
    const sceneBlobs = ['sample', 'large'].includes(kind) ? await renderScenes() : {};
    const nowMs = scheduler.now();
    for (const [id, [ownerName, partnerName]] of Object.entries(OWNER_NAMES)) {
      await phones[id].loadData(
        createSampleData({kind, ownerName, partnerName, nowMs, sceneBlobs}),
      );
    }
  };

  const resetData = async () => {
    Object.values(phones).forEach(phone => phone.setAppMode('killed'));
    // The deletions complete when the reload closes the remaining connections.
    (await indexedDB.databases()).forEach(({name}) => indexedDB.deleteDatabase(name));
    localStorage.clear();
    location.reload();
  };

  setDistance(store.getState().distance);
  runClock();

  return {
    ...store,
    phones,
    setDistance,
    resetData,
    getTimeMs: scheduler.now,
    loadData: kind => runTask(() => loadData(kind)),
    advanceTime: durationMs =>
      runTask(() =>
        durationMs < MIN_SAMPLED_SKIP_MS ? skipTime(durationMs) : skipTimeWithSampling(durationMs),
      ),
  };
};
