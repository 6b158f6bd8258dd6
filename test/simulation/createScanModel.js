import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';

const SCAN_WINDOW_MS = 512;
const LOW_POWER_INTERVAL_MS = 5120;
const LOSS_PROBABILITY = 0.1;
const ANDROID_MAX_START_COUNT = 5;
const ANDROID_START_PERIOD_MS = 30 * SECOND_MS;
const ANDROID_SCAN_LIFETIME_MS = 5 * MINUTE_MS;

/** Decides which advertisements the scan of `controller` receives, and when. */
export const createScanModel = (medium, controller) => {
  const {scheduler, random} = medium;
  const isIos = controller.os === 'ios';
  // The duty cycle belongs to the chip, so restarting a scan does not open a window sooner.
  const phaseMs = random.nextInteger(0, LOW_POWER_INTERVAL_MS - 1);
  let recentStartTimes = [];
  let scan = null;
  let cancelWindow = null;

  const isVisible = peer =>
    peer.peripheral !== null &&
    (peer.os !== 'ios' || peer.isForeground() || (isIos && controller.isForeground()));

  const isDelivering = () =>
    isIos || (scheduler.now() < scan.expiresAt && controller.canScan() && scan.process.isRunning());

  const receiveAdvertisement = peer => {
    const address = peer.getAddress();
    const isDuplicate = isIos && !controller.isForeground() && scan.addresses.has(address);
    if (!isDuplicate && !random.nextBoolean(LOSS_PROBABILITY)) {
      const {onAdvertisement, process} = scan;
      const rssi = medium.sampleRssi(controller, peer);
      scan.addresses.add(address);
      controller.deliverEvent(process, () => onAdvertisement({address, rssi}));
    }
  };

  const scheduleWindow = () => {
    cancelWindow?.();
    cancelWindow = null;
    if (scan === null || medium.listControllersInRange(controller).length === 0) {
      return;
    }
    const isContinuous = scan.isLowLatency && (!isIos || controller.isForeground());
    const intervalMs = isContinuous ? SCAN_WINDOW_MS : LOW_POWER_INTERVAL_MS;
    cancelWindow = scheduler.schedule(
      runWindow,
      intervalMs - ((scheduler.now() + phaseMs) % intervalMs),
    );
  };

  const runWindow = () => {
    for (const peer of medium.listControllersInRange(controller)) {
      if (scan !== null && isDelivering() && isVisible(peer)) {
        receiveAdvertisement(peer);
      }
    }
    scheduleWindow();
  };

  return {
    scheduleWindow,
    isScanning: () => scan !== null,

    start: (process, {isLowLatency, onAdvertisement}) => {
      const nowMs = scheduler.now();
      recentStartTimes = recentStartTimes.filter(
        timeMs => nowMs - timeMs < ANDROID_START_PERIOD_MS,
      );
      recentStartTimes.push(nowMs);
      const isThrottled = recentStartTimes.length > ANDROID_MAX_START_COUNT;
      const expiresAt = isThrottled ? nowMs : nowMs + ANDROID_SCAN_LIFETIME_MS;
      scan = {process, isLowLatency, onAdvertisement, expiresAt, addresses: new Set()};
      scheduleWindow();
    },

    stop: () => {
      scan = null;
      scheduleWindow();
    },
  };
};
