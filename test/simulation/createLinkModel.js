import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';

const MIN_CONNECT_MS = 500;
const MAX_CONNECT_MS = 5 * SECOND_MS;
const ANDROID_CONNECT_TIMEOUT_MS = 30 * SECOND_MS;
const CONNECT_FAILURE_PROBABILITY = 0.1;
const HANDSHAKE_DROP_PROBABILITY = 0.02;
const HANDSHAKE_DURATION_MS = 120;
const MEAN_LINK_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_SUBSCRIPTION_DELAY_MS = 100;
const MAX_LINK_COUNT = 7;
const MAX_FRAME_BYTE_COUNT = 182;
const LATENCY_MS = 30;

/** The GATT links of `controller`: those that it opens as a central, and notifications. */
export const createLinkModel = (medium, controller) => {
  const {scheduler, random} = medium;
  // Includes pending connects, whose `peer` is null.
  const linksByAddress = new Map();

  const transmitFrame = frame => {
    if (frame.length > MAX_FRAME_BYTE_COUNT) {
      throw new Error(`Frame length ${frame.length} exceeds ${MAX_FRAME_BYTE_COUNT}`);
    }
    // The copy also converts a Uint8Array of another realm.
    const copy = Uint8Array.from(frame);
    medium.reportFrame(copy);
    return copy;
  };

  const isOpen = link => linksByAddress.get(link.address) === link;

  const removeLink = link => {
    link.cancelEvent();
    linksByAddress.delete(link.address);
    link.peer?.links.delete(link);
    controller.links.delete(link);
  };

  const dropLink = link => {
    removeLink(link);
    const error = new Error(`Connection to ${link.address} failed`);
    controller.deliverEvent(link.process, link.peer ? link.onDisconnect : () => link.reject(error));
  };

  const establishLink = (link, peer) => {
    const lifetimeMs = random.nextBoolean(HANDSHAKE_DROP_PROBABILITY)
      ? random.nextInteger(1, HANDSHAKE_DURATION_MS)
      : random.nextExponential(MEAN_LINK_LIFETIME_MS);
    link.peer = peer;
    link.peripheral = peer.peripheral;
    link.subscribedAt = scheduler.now() + random.nextInteger(1, MAX_SUBSCRIPTION_DELAY_MS);
    link.cancelEvent = scheduler.schedule(link.drop, lifetimeMs);
    controller.links.add(link);
    peer.links.add(link);
    controller.counters.connectionCount += 1;
    controller.deliverEvent(link.process, link.resolve);
  };

  const continueConnect = link => {
    const peer = medium.listControllers().find(other => other.getAddress() === link.address);
    if (peer?.peripheral && medium.isInRange(controller, peer)) {
      const isFull = Math.max(controller.links.size, peer.links.size) >= MAX_LINK_COUNT;
      if (isFull || random.nextBoolean(CONNECT_FAILURE_PROBABILITY)) {
        dropLink(link);
      } else {
        establishLink(link, peer);
      }
    } else if (controller.os === 'android' && scheduler.now() >= link.timeoutAt) {
      dropLink(link);
    } else if (peer || controller.os === 'android') {
      scheduleConnect(link);
    }
  };

  const scheduleConnect = link => {
    const delayMs = random.nextInteger(MIN_CONNECT_MS, MAX_CONNECT_MS);
    link.cancelEvent = scheduler.schedule(() => continueConnect(link), delayMs);
  };

  /** Runs `operation` at the peer, and settles after the response has traveled back. */
  const sendRequest = (address, operation) =>
    new Promise((resolve, reject) => {
      const link = linksByAddress.get(address);
      const error = () => new Error(`No GATT service is connected at ${address}`);
      if (!link?.peer) {
        throw error();
      }
      scheduler.schedule(() => {
        // A link outlives the peripheral that it discovered, and no event reports that.
        const isServed = isOpen(link) && link.peer.peripheral === link.peripheral;
        const result = isServed ? operation(link) : undefined;
        const settle = () => (isServed && isOpen(link) ? resolve(result) : reject(error()));
        scheduler.schedule(() => controller.deliverEvent(link.process, settle), LATENCY_MS);
      }, LATENCY_MS);
    });

  return {
    connect: (process, address, {onFrame, onDisconnect}) =>
      new Promise((resolve, reject) => {
        if (linksByAddress.has(address)) {
          throw new Error(`Address ${address} is already connected`);
        }
        const link = {
          address,
          process,
          onFrame,
          onDisconnect,
          resolve,
          reject,
          central: controller,
          peer: null,
          timeoutAt: scheduler.now() + ANDROID_CONNECT_TIMEOUT_MS,
          drop: () => isOpen(link) && dropLink(link),
        };
        linksByAddress.set(address, link);
        scheduleConnect(link);
      }),

    disconnect: address => {
      const link = linksByAddress.get(address);
      if (link) {
        removeLink(link);
        if (!link.peer) {
          link.reject(new Error(`Connection to ${address} was cancelled`));
        }
      }
    },

    write: (address, frame) => {
      const copy = transmitFrame(frame);
      return sendRequest(address, ({peer, peripheral}) =>
        peer.deliverEvent(peripheral.process, () => peripheral.onFrame(copy)),
      );
    },

    readRssi: address => sendRequest(address, link => medium.sampleRssi(controller, link.peer)),

    notify: frame => {
      const copy = transmitFrame(frame);
      const subscribers = [...controller.links].filter(
        link => link.peripheral === controller.peripheral && link.subscribedAt <= scheduler.now(),
      );
      scheduler.schedule(() => {
        for (const link of subscribers.filter(subscriber => controller.links.has(subscriber))) {
          link.central.deliverEvent(link.process, () => link.onFrame(copy));
        }
      }, LATENCY_MS);
    },

    dropAll: () => [...linksByAddress.values(), ...controller.links].forEach(link => link.drop()),
    removeCentralLinks: () => [...linksByAddress.values()].forEach(removeLink),
  };
};
