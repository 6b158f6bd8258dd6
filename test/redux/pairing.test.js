import {randomUUID} from 'node:crypto';
import {MAX_CONNECTION_COUNT} from '../../src/domain/connections';
import {DAY_MS, MINUTE_MS} from '../../src/domain/time';
import {
  createMyCode,
  getMyPendingCode,
  scanPairingCode,
} from '../../src/redux/connections/pairingThunks';
import {selectConnections, selectDetectablePairings} from '../../src/redux/connections/selectors';
import {pauseConnection, removeConnection} from '../../src/redux/connections/thunks';
import {regenerateCode, saveDisplayName} from '../../src/redux/profile/thunks';
import {createPeerCode, createTestApp} from '../factories/createTestApp';

let app;

const scanCode = (peerCode, {myCode = app.dispatch(createMyCode()), connectionId} = {}) =>
  app.dispatch(scanPairingCode({myCode, peerCode, connectionId}));

const listConnections = () => selectConnections(app.getState());

const createCodeOf = connectionId =>
  createPeerCode({profileId: app.getState().connections[connectionId].peerProfileId});

const countPairingSecrets = async () => {
  await app.advanceTime(0);
  return (await app.fakes.secretStore.listNames()).filter(name => name.includes('pairing')).length;
};

beforeEach(async () => {
  app = await createTestApp();
});

describe('scanning', () => {
  test('makes a new half for each code', () => {
    expect(app.dispatch(createMyCode())).not.toBe(app.dispatch(createMyCode()));
  });

  test('creates a pending connection', async () => {
    await scanCode(createPeerCode({name: 'Leo'}));
    expect(listConnections()).toMatchObject([{peerName: 'Leo', state: 'pending'}]);
  });

  test('activates the connection and opens a moment at the first sighting', async () => {
    app.sightPeer(await scanCode(createPeerCode()));
    expect([listConnections()[0].state, app.listMoments()[0].state]).toEqual(['active', 'open']);
  });

  test('returns the same code for a pending connection after a rename and a restart', async () => {
    const myCode = app.dispatch(createMyCode());
    const connectionId = await scanCode(createPeerCode(), {myCode});
    app.dispatch(saveDisplayName('Samantha'));
    await app.launchApp();
    expect(app.dispatch(getMyPendingCode(connectionId))).toBe(myCode);
  });

  test('replaces the pending connection of a peer who is scanned again', async () => {
    await scanCode(createCodeOf(await scanCode(createPeerCode())));
    expect([listConnections().length, await countPairingSecrets()]).toEqual([1, 1]);
  });

  test('drops a pending connection and its key after 24 hours', async () => {
    await scanCode(createPeerCode());
    await app.advanceTime(DAY_MS);
    expect([listConnections().length, await countPairingSecrets()]).toEqual([0, 0]);
  });

  test('stores no connection if the keystore write fails', async () => {
    app.fakes.secretStore.set = () => Promise.reject(new Error('Keystore is unavailable'));
    await expect(scanCode(createPeerCode())).rejects.toThrow('Keystore');
    expect(listConnections()).toEqual([]);
  });
});

describe('refusals', () => {
  test('refuses an earlier code of this profile', async () => {
    await expect(scanCode(app.dispatch(createMyCode()))).rejects.toMatchObject({code: 'OWN_CODE'});
  });

  test('refuses a paused peer and names the connection', async () => {
    const connectionId = await app.addConnection();
    app.dispatch(pauseConnection(connectionId));
    await expect(scanCode(createCodeOf(connectionId))).rejects.toMatchObject({
      code: 'ALREADY_CONNECTED',
      details: {connectionId},
    });
  });

  test('refuses another peer when scanning again for a pending connection', async () => {
    const connectionId = await scanCode(createPeerCode());
    await expect(scanCode(createPeerCode(), {connectionId})).rejects.toMatchObject({
      code: 'DIFFERENT_PERSON',
    });
  });

  test('refuses a connection beyond MAX_CONNECTION_COUNT', async () => {
    for (let index = 0; index < MAX_CONNECTION_COUNT; index += 1) {
      await app.addConnection();
    }
    await expect(scanCode(createPeerCode())).rejects.toMatchObject({code: 'CONNECTION_LIMIT'});
  });
});

describe('regenerating my code', () => {
  test('changes the profile id', () => {
    const previousId = app.getState().profile.id;
    app.dispatch(regenerateCode());
    expect(app.getState().profile.id).not.toBe(previousId);
  });

  test('drops pending connections and keeps active ones', async () => {
    await app.addConnection('Maya');
    await scanCode(createPeerCode({name: 'Leo'}));
    app.dispatch(regenerateCode());
    expect(listConnections()).toMatchObject([{peerName: 'Maya', state: 'active'}]);
  });
});

describe('removing', () => {
  let connectionId;

  beforeEach(async () => {
    connectionId = await app.addConnection();
    await app.stayTogether(connectionId, 5 * MINUTE_MS);
  });

  test.each([true, false])('deletes the key with keepMoments %s', async keepMoments => {
    await app.dispatch(removeConnection(connectionId, {keepMoments}));
    expect(await countPairingSecrets()).toBe(0);
  });

  test('closes and keeps the moments with keepMoments', async () => {
    await app.dispatch(removeConnection(connectionId, {keepMoments: true}));
    expect(app.listMoments()).toMatchObject([{state: 'closed'}]);
  });

  // A restore needs the random connection id, so that it does not resume a removed person.
  test('stores only the id of the person without keepMoments', async () => {
    await app.dispatch(removeConnection(connectionId, {keepMoments: false}));
    const storedText = [...app.fakes.keyValueStore.entries.values()].join();
    expect(storedText).not.toContain('Maya');
    expect(storedText.split(connectionId)).toHaveLength(2);
    expect(app.getState().backup.deletedConnectionIds).toEqual([connectionId]);
  });

  test('continues the kept history when the same peer is added again', async () => {
    await app.dispatch(removeConnection(connectionId, {keepMoments: true}));
    expect(await scanCode(createCodeOf(connectionId))).toBe(connectionId);
  });
});

describe('reconnecting', () => {
  const profileId = randomUUID();
  let connectionId;

  beforeEach(async () => {
    connectionId = await app.addConnection();
    await scanCode(createPeerCode({profileId}), {connectionId});
  });

  test('refuses another peer when scanning again', async () => {
    await expect(scanCode(createPeerCode(), {connectionId})).rejects.toMatchObject({
      code: 'DIFFERENT_PERSON',
    });
  });

  test('detects both keys until the peer confirms', () => {
    expect(selectDetectablePairings(app.getState())).toHaveLength(2);
  });

  test('adopts the new profile id at the first sighting under the new key', () => {
    app.sightPeer(connectionId);
    expect(listConnections()).toMatchObject([{id: connectionId, peerProfileId: profileId}]);
  });

  test('deletes the previous key on confirmation', async () => {
    app.sightPeer(connectionId);
    expect(await countPairingSecrets()).toBe(1);
  });

  test('keeps the connection when the scan expires', async () => {
    await app.advanceTime(DAY_MS);
    expect(listConnections()).toMatchObject([{state: 'active', pairing: null}]);
  });
});
