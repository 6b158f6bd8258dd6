import {MINUTE_MS, SECOND_MS} from '../domain/time';
import {createAdvertiser} from './createAdvertiser';
import {createDeadlines} from './createDeadlines';
import {createFindMeter} from './createFindMeter';
import {createKeyring} from './createKeyring';
import {createLinkPolicy} from './createLinkPolicy';
import {createMessenger} from './createMessenger';
import {createPeripheral} from './createPeripheral';
import {createScanner} from './createScanner';

const PAIRING_LOW_LATENCY_MS = 2 * MINUTE_MS;
// Frames and advertisements arrive several times a second, and each sighting updates the store.
const MIN_SIGHTING_INTERVAL_MS = 8 * SECOND_MS;

const subtractKeys = (keys, otherKeys) =>
  keys.filter(key => !otherKeys.some(other => other.secretId === key.secretId));

/** Detects the peers of a set of keys and exchanges messages with them. See docs/bluetooth.md. */
export const createDetector = (services, {onSighting, onMessage, onRssi, onScanErrorChange}) => {
  const {radio, crypto, platform} = services;
  const sightingTimes = new Map();
  let isRadioAvailable = false;
  let pairingEndsAt = -Infinity;

  const reportSighting = ({connectionId, secretId}) => {
    if (deadlines.now() - (sightingTimes.get(secretId) ?? -Infinity) >= MIN_SIGHTING_INTERVAL_MS) {
      sightingTimes.set(secretId, deadlines.now());
      onSighting({connectionId, secretId});
    }
  };

  /** Counts kept links in both roles, except those with `connectionId`, which asks for one. */
  const getLinkCount = connectionId =>
    [...linkPolicy.listLinkedConnectionIds(), ...peripheral.listLinkedConnectionIds()].filter(
      id => id !== connectionId,
    ).length;

  const isActive = () => isRadioAvailable && keyring.listKeys().length > 0;

  const isPairing = () =>
    !deadlines.isDue(pairingEndsAt) && keyring.listKeys().some(key => key.isPending);

  const evaluate = () => {
    messenger.evaluate(id => linkPolicy.findEndpoint(id) ?? peripheral.findEndpoint(id));
    if (isActive()) {
      advertiser.evaluate();
      linkPolicy.evaluate();
      scanner.evaluate({
        isLowLatency: isPairing() || !messenger.isEmpty() || findMeter.isActive(),
        hasUnservedAddress: linkPolicy.hasUnservedAddress,
      });
    }
  };

  const deadlines = createDeadlines(services, evaluate);
  const keyring = createKeyring(services);
  const messenger = createMessenger({crypto, deadlines, onMessage});
  const findMeter = createFindMeter({deadlines, onRssi});
  const isIos = platform.os === 'ios';
  const context = {
    radio,
    crypto,
    isIos,
    deadlines,
    keyring,
    messenger,
    getLinkCount,
    onSighting: reportSighting,
  };
  const peripheral = createPeripheral({...context, onRssi: findMeter.recordPeerReading});
  const advertiser = createAdvertiser(context, peripheral);
  const scanner = createScanner(context, {
    onAdvertisement: advertisement => isActive() && linkPolicy.handleAdvertisement(advertisement),
    onErrorChange: onScanErrorChange,
  });
  const linkPolicy = createLinkPolicy(
    {...context, onRssi: findMeter.recordReading},
    {advertiser, scanner, isMeasuringRssi: findMeter.isMeasuringRssi},
  );

  const applyActivity = () => {
    if (!isActive()) {
      scanner.stop();
      advertiser.stop();
      linkPolicy.reset();
    }
    deadlines.requestEvaluation();
  };

  /** Starts or renews low-latency scanning, which applies while a key is pending. */
  const extendPairing = () => {
    pairingEndsAt = deadlines.now() + PAIRING_LOW_LATENCY_MS;
    deadlines.requestEvaluation();
  };

  const removeKey = ({connectionId, secretId}) => {
    sightingTimes.delete(secretId);
    linkPolicy.removePeers(key => key.secretId === secretId);
    peripheral.removeKey(secretId);
    if (!keyring.listKeys().some(key => key.connectionId === connectionId)) {
      messenger.cancelMessages({connectionId});
      // A new address ends the period in which the peer counts advertisements as sightings.
      advertiser.stop();
    }
  };

  const addKey = ({connectionId, isPending}) => {
    // During Reconnect, a link under the old key would prevent a handshake under the new one.
    linkPolicy.removePeers(key => key.connectionId === connectionId);
    linkPolicy.clearAddresses();
    scanner.requestRestart();
    // A new address ends the period in which the peer ignores this phone.
    advertiser.stop();
    if (isPending) {
      extendPairing();
    }
  };

  const setKeys = ({deviceSecret, keys}) => {
    const previousKeys = keyring.listKeys();
    keyring.setSecrets({deviceSecret, keys});
    subtractKeys(previousKeys, keys).forEach(removeKey);
    subtractKeys(keys, previousKeys).forEach(addKey);
    applyActivity();
  };

  return {
    setKeys,
    extendPairing,
    setRadioAvailable: isAvailable => {
      isRadioAvailable = isAvailable;
      applyActivity();
    },
    restartScan: scanner.requestRestart,
    sendMessage: messenger.sendMessage,
    cancelMessages: messenger.cancelMessages,
    setFindConnectionIds: findMeter.setConnectionIds,
  };
};
