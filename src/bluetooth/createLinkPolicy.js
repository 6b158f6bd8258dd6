import {MINUTE_MS, SECOND_MS} from '../domain/time';
import {createAddressCache} from './createAddressCache';
import {createLink, LinkOutcome, LinkState} from './createLink';

const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
const PENDING_CONNECT_LIFETIME_MS = 20 * MINUTE_MS;
const MAX_KEPT_LINK_COUNT = 4;
const FIND_PING_INTERVAL_MS = 2 * SECOND_MS;
const PING_INTERVAL_MS = 5 * SECOND_MS;
const ANDROID_PING_INTERVAL_MS = 30 * SECOND_MS;
// Lets the ACK of a received message leave, and the peer's next message arrive.
const LINGER_MS = SECOND_MS;

/** Decides, for the central role, which address to connect to and how long a link stays open. */
export const createLinkPolicy = (context, {advertiser, scanner, isMeasuringRssi}) => {
  const {isIos, deadlines, messenger, getLinkCount, onSighting} = context;
  const addressCache = createAddressCache(deadlines);
  // By address: {link, isKept, isNoMatchValid}. isKept is null until the handshake completes.
  const records = new Map();
  // By connection id: {key, address, expiresAt} of a link that iOS lost.
  const pendingConnects = new Map();
  let attemptAddress = null;

  const listRecords = () => [...records.values()];
  const listLinks = matchesKey =>
    listRecords()
      .map(record => record.link)
      .filter(link => link.key !== null && matchesKey(link.key));

  // A phone that peers cannot see, or that sleeps without Bluetooth events, has to keep its links.
  const keepsLinks = () => isIos || !advertiser.canAdvertise();
  const needsLink = key => messenger.hasMessage(key.connectionId) || isMeasuringRssi(key);

  const cancelPendingConnect = connectionId => {
    const link = records.get(pendingConnects.get(connectionId)?.address)?.link;
    pendingConnects.delete(connectionId);
    if (link?.state === LinkState.CONNECTING) {
      link.close(LinkOutcome.CANCELED);
    }
  };

  const handleClose = ({address, key}, outcome) => {
    const {isKept, isNoMatchValid} = records.get(address);
    records.delete(address);
    if (address === attemptAddress) {
      attemptAddress = null;
    }
    if (outcome === LinkOutcome.COMPLETED) {
      addressCache.recordMatch(address, key, {isTrusted: !keepsLinks()});
    } else if (outcome === LinkOutcome.NO_MATCH && isNoMatchValid) {
      addressCache.recordNoMatch(address);
    } else if (outcome === LinkOutcome.FAILED) {
      addressCache.recordFailure(address);
      if (isIos && isKept) {
        pendingConnects.set(key.connectionId, {
          key,
          address,
          expiresAt: deadlines.now() + PENDING_CONNECT_LIFETIME_MS,
        });
        scanner.requestRestart();
      }
    }
  };

  const openLink = (address, connectTimeoutMs) => {
    const link = createLink(context, {address, connectTimeoutMs, onClose: handleClose});
    records.set(address, {link, isKept: null, isNoMatchValid: true});
  };

  const completeHandshake = record => {
    const {link} = record;
    const {connectionId} = link.key;
    if (link.address === attemptAddress) {
      attemptAddress = null;
    }
    cancelPendingConnect(connectionId);
    // The newer link replaces the older one, because its address is the peer's current one.
    listLinks(key => key.connectionId === connectionId)
      .filter(other => other !== link)
      .forEach(other => other.close(LinkOutcome.COMPLETED));
    addressCache.recordMatch(link.address, link.key, {isTrusted: false});
    record.isKept =
      keepsLinks() &&
      Math.max(getLinkCount(connectionId), link.peerLinkCount) < MAX_KEPT_LINK_COUNT;
  };

  const getPingIntervalMs = key => {
    if (isMeasuringRssi(key)) {
      return FIND_PING_INTERVAL_MS;
    }
    return isIos || needsLink(key) ? PING_INTERVAL_MS : ANDROID_PING_INTERVAL_MS;
  };

  const evaluateIdleLink = record => {
    const {link} = record;
    if (record.isKept === null) {
      completeHandshake(record);
    }
    if (record.isKept || needsLink(link.key)) {
      if (deadlines.isDue(link.pingedAt + getPingIntervalMs(link.key))) {
        link.sendPing({includesRssi: isMeasuringRssi(link.key)});
      }
    } else if (deadlines.isDue(link.messageReceivedAt + LINGER_MS)) {
      link.close(LinkOutcome.COMPLETED);
    }
  };

  const evaluatePendingConnects = () =>
    pendingConnects.forEach(({address, expiresAt}, connectionId) => {
      if (deadlines.isDue(expiresAt)) {
        cancelPendingConnect(connectionId);
      } else if (!records.has(address) && !addressCache.isAddressBlocked(address)) {
        openLink(address, Infinity);
      }
    });

  const startAttempt = () => {
    const address = addressCache.findCandidate({hasLink: other => records.has(other), needsLink});
    if (address !== undefined) {
      attemptAddress = address;
      addressCache.recordAttempt(address);
      openLink(address, CONNECT_TIMEOUT_MS);
    }
  };

  const removePeers = matchesKey => {
    pendingConnects.forEach(({key}) => matchesKey(key) && cancelPendingConnect(key.connectionId));
    listLinks(matchesKey).forEach(link => link.close(LinkOutcome.CANCELED));
    addressCache.removePeers(matchesKey);
  };

  return {
    handleAdvertisement: advertisement => {
      const trustedKey = addressCache.recordAdvertisement(advertisement);
      if (trustedKey) {
        onSighting(trustedKey);
      }
      deadlines.requestEvaluation();
    },

    evaluate: () => {
      for (const record of listRecords()) {
        record.link.evaluateTimeout();
        if (record.link.state === LinkState.IDLE) {
          evaluateIdleLink(record);
        }
      }
      evaluatePendingConnects();
      if (attemptAddress === null) {
        startAttempt();
      }
    },

    findEndpoint: connectionId => listLinks(key => key.connectionId === connectionId).at(-1),

    listLinkedConnectionIds: () =>
      listRecords()
        .filter(record => record.isKept)
        .map(record => record.link.key.connectionId),

    hasUnservedAddress: sinceTimeMs =>
      addressCache
        .listReportedAddresses(sinceTimeMs)
        .some(address => !records.get(address)?.isKept),

    /** A new key can match an address that did not match before. */
    clearAddresses: () => {
      addressCache.clear();
      records.forEach(record => {
        record.isNoMatchValid = false;
      });
    },

    removePeers,

    reset: () => {
      removePeers(() => true);
      listRecords().forEach(({link}) => link.close(LinkOutcome.CANCELED));
      addressCache.clear();
    },
  };
};
