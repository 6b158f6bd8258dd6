import {formatNumber} from '../../../domain/format';

const STEP_M = 50;

/** "100 m", "2 km". Points are rounded, so a finer figure would be false precision. */
export const formatDistance = distanceM =>
  distanceM < 1000 - STEP_M / 2
    ? `${Math.max(1, Math.round(distanceM / STEP_M)) * STEP_M}\u00a0m`
    : `${formatNumber(Math.round(distanceM / 1000))}\u00a0km`;
