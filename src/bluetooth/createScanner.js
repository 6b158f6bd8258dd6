import {MINUTE_MS, SECOND_MS} from '../domain/time';

// Android stops delivering a scan after 5 minutes, and ignores a sixth start within 30 s.
const ANDROID_RESTART_INTERVAL_MS = 4 * MINUTE_MS;
const ANDROID_MIN_START_INTERVAL_MS = 7 * SECOND_MS;
// A background scan on iOS reports an address once, until it is restarted.
const IOS_RESTART_INTERVAL_MS = 5 * SECOND_MS;
const ERROR_RETRY_MS = 30 * SECOND_MS;
// A scan reports failure but not success, so a start without an error for this long succeeded.
const ERROR_CLEAR_DELAY_MS = SECOND_MS;

/** Keeps one scan delivering, within each platform's limits. */
export const createScanner = ({radio, isIos, deadlines}, {onAdvertisement, onErrorChange}) => {
  let scan = null;
  let startedAt = -Infinity;
  let isRestartRequested = false;
  let hasReportedError = false;

  const reportError = error => {
    if (error !== null || hasReportedError) {
      hasReportedError = error !== null;
      onErrorChange(error);
    }
  };

  const startScan = isLowLatency => {
    const newScan = {isLowLatency, hasFailed: false};
    const onError = error => {
      if (scan === newScan) {
        newScan.hasFailed = true;
        reportError(error);
        deadlines.requestEvaluation();
      }
    };
    scan = newScan;
    startedAt = deadlines.now();
    isRestartRequested = false;
    radio.startScan({isLowLatency, onAdvertisement, onError}).catch(onError);
    deadlines.requestEvaluation();
  };

  const getRestartDelayMs = ({isLowLatency, hasUnservedAddress}) => {
    if (scan === null || isRestartRequested || scan.isLowLatency !== isLowLatency) {
      return isIos ? 0 : ANDROID_MIN_START_INTERVAL_MS;
    }
    if (scan.hasFailed) {
      return ERROR_RETRY_MS;
    }
    if (isIos) {
      return hasUnservedAddress(startedAt) ? IOS_RESTART_INTERVAL_MS : Infinity;
    }
    return ANDROID_RESTART_INTERVAL_MS;
  };

  return {
    evaluate: demand => {
      if (deadlines.isDue(startedAt + getRestartDelayMs(demand))) {
        startScan(demand.isLowLatency);
      } else if (
        hasReportedError &&
        !scan?.hasFailed &&
        deadlines.isDue(startedAt + ERROR_CLEAR_DELAY_MS)
      ) {
        reportError(null);
      }
    },

    requestRestart: () => {
      isRestartRequested = true;
      deadlines.requestEvaluation();
    },

    stop: () => {
      if (scan !== null) {
        scan = null;
        radio.stopScan();
        reportError(null);
      }
    },
  };
};
