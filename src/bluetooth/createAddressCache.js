import {MINUTE_MS, SECOND_MS} from '../domain/time';

const MAX_ADDRESS_COUNT = 256;
const ADVERTISEMENT_LIFETIME_MS = 10 * SECOND_MS;
const IGNORE_PERIOD_MS = 5 * MINUTE_MS;
const TRUST_PERIOD_MS = 5 * MINUTE_MS;
const REVISIT_PERIOD_MS = 20 * SECOND_MS;
const BACKOFF_PERIOD_MS = 30 * SECOND_MS;
const ATTEMPTS_BEFORE_BACKOFF = 3;

const createEntry = address => ({
  address,
  key: null,
  rssi: null,
  reportedAt: -Infinity,
  hasNewAdvertisement: false,
  failureCount: 0,
  ignoredUntil: -Infinity,
  backoffUntil: -Infinity,
  trustedUntil: -Infinity,
  revisitAt: -Infinity,
});

/** What recent attempts showed about each address, and when it may be tried again. */
export const createAddressCache = ({now}) => {
  // Least recently used first.
  const entries = new Map();

  const listEntries = () => [...entries.values()];

  const touchEntry = address => {
    const entry = entries.get(address) ?? createEntry(address);
    entries.delete(address);
    if (entries.size >= MAX_ADDRESS_COUNT) {
      // A flood of unknown addresses must not evict a peer that is trusted now.
      const allEntries = listEntries();
      entries.delete((allEntries.find(other => now() >= other.revisitAt) ?? allEntries[0]).address);
    }
    entries.set(address, entry);
    return entry;
  };

  const updateEntry = (address, changes) => Object.assign(touchEntry(address), changes);

  const isBlocked = (entry, nowMs) => nowMs < entry.ignoredUntil || nowMs < entry.backoffUntil;

  return {
    /** Returns the key that this advertisement counts as a sighting of, or null. */
    recordAdvertisement: ({address, rssi}) => {
      const entry = updateEntry(address, {rssi, reportedAt: now(), hasNewAdvertisement: true});
      return now() < entry.trustedUntil ? entry.key : null;
    },

    recordAttempt: address => updateEntry(address, {hasNewAdvertisement: false}),

    recordMatch: (address, key, {isTrusted}) =>
      updateEntry(address, {
        key,
        failureCount: 0,
        trustedUntil: isTrusted ? now() + TRUST_PERIOD_MS : -Infinity,
        revisitAt: now() + (isTrusted ? TRUST_PERIOD_MS : REVISIT_PERIOD_MS),
      }),

    recordNoMatch: address =>
      updateEntry(address, {...createEntry(address), ignoredUntil: now() + IGNORE_PERIOD_MS}),

    recordFailure: address => {
      const entry = updateEntry(address, {revisitAt: -Infinity});
      entry.failureCount = (entry.failureCount + 1) % ATTEMPTS_BEFORE_BACKOFF;
      if (entry.failureCount === 0) {
        entry.backoffUntil = now() + BACKOFF_PERIOD_MS;
      }
    },

    isAddressBlocked: address => entries.has(address) && isBlocked(entries.get(address), now()),

    /** Returns the address to try next: a peer that `needsLink` first, then the strongest. */
    findCandidate: ({hasLink, needsLink}) => {
      const nowMs = now();
      const isUrgent = entry => entry.key !== null && needsLink(entry.key);
      const candidates = listEntries().filter(
        entry =>
          entry.hasNewAdvertisement &&
          nowMs - entry.reportedAt < ADVERTISEMENT_LIFETIME_MS &&
          !isBlocked(entry, nowMs) &&
          (nowMs >= entry.revisitAt || isUrgent(entry)) &&
          !hasLink(entry.address),
      );
      candidates.sort((left, right) => isUrgent(right) - isUrgent(left) || right.rssi - left.rssi);
      return candidates[0]?.address;
    },

    /** Returns the addresses that were reported at or after `timeMs` and are not ignored. */
    listReportedAddresses: timeMs =>
      listEntries()
        .filter(entry => entry.reportedAt >= timeMs && now() >= entry.ignoredUntil)
        .map(entry => entry.address),

    removePeers: matchesKey =>
      listEntries()
        .filter(entry => entry.key !== null && matchesKey(entry.key))
        .forEach(entry => entries.delete(entry.address)),

    clear: () => entries.clear(),
  };
};
