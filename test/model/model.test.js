// Runs random sequences of actions and faults on three phones. MODEL_SEED_COUNT runs more of them.
import {listMediaRows} from '../../src/storage/references';
import {createRandom} from '../simulation/createRandom';
import {createSimulation} from '../simulation/createSimulation';
import {ENVIRONMENT_ACTIONS, pickItem, USER_ACTIONS} from './actions';
import {createModelPhone, readEdits} from './createModelPhone';

const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 6);
const STEP_COUNT = 200;
const PLATFORMS = ['android', 'android', 'ios'];
const ACTIONS = Object.entries({...USER_ACTIONS, ...ENVIRONMENT_ACTIONS});

const listOverlappingMoments = moments =>
  moments.filter((moment, index) =>
    moments
      .slice(0, index)
      .some(
        earlier =>
          earlier.connectionId === moment.connectionId &&
          earlier.lastSeenAt > moment.startAt &&
          moment.lastSeenAt > earlier.startAt,
      ),
  );

const listRowsWithoutFile = ({getState, services, fakes}) =>
  listMediaRows(getState()).filter(
    row => !fakes.fileStore.files.has(services.storage.getMediaPath(row.fileName)),
  );

const listLeakedSecrets = ({fakes}) => {
  const storedText = [...fakes.keyValueStore.entries.values()].join();
  const secrets = [...fakes.secretStore.entries.values()].flatMap(text =>
    text.startsWith('{') ? Object.values(JSON.parse(text)) : text,
  );
  return secrets.filter(secret => storedText.includes(secret));
};

const expectInvariants = ({device, edits}, step) => {
  const moments = device.listMoments();
  expect({
    step,
    edits: readEdits(device),
    negativeDurations: moments.filter(moment => moment.lastSeenAt < moment.startAt),
    overlappingMoments: listOverlappingMoments(moments),
    rowsWithoutFile: listRowsWithoutFile(device),
    leakedSecrets: listLeakedSecrets(device),
  }).toEqual({
    step,
    edits,
    negativeDurations: [],
    overlappingMoments: [],
    rowsWithoutFile: [],
    leakedSecrets: [],
  });
};

const createPairedPhones = async simulation => {
  const phones = [];
  for (const [index, platform] of PLATFORMS.entries()) {
    const phone = await createModelPhone(simulation, {displayName: `Phone ${index}`, platform});
    for (const peer of phones) {
      await simulation.pairDevices(phone.device, peer.device);
    }
    phones.push(phone);
  }
  return phones;
};

test.each(Array.from({length: SEED_COUNT}, (_, index) => index + 1))(
  'holds the invariants after every step of random sequence %i',
  async seed => {
    const random = createRandom(seed);
    const simulation = createSimulation({seed});
    const phones = await createPairedPhones(simulation);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const phone = pickItem(random, phones);
      const peer = pickItem(
        random,
        phones.filter(other => other !== phone),
      );
      const [actionName, runAction] = pickItem(random, ACTIONS);
      await runAction({simulation, phone, peer, random});
      await simulation.advanceTime(0);
      // Without the failure notice, the user takes an edit for saved.
      if (!phone.device.getState().session.hasWriteFailed) {
        phone.possiblyStoredEdits = [phone.edits];
      }
      phones.forEach(each => expectInvariants(each, `${stepIndex}: ${actionName}`));
    }
  },
);
