/**
 * Runs `evaluate` after each event and at the earliest deadline that it checked with `isDue`.
 * Deadlines are timestamps and the one timer only triggers an evaluation, because iOS suspends
 * timers.
 */
export const createDeadlines = ({clock, reportError}, evaluate) => {
  let lastTimeMs = -Infinity;
  let correctionMs = 0;
  let earliestDeadline = Infinity;
  let timer = null;
  let isEvaluationQueued = false;

  /** Never decreases, so that setting the phone's clock back does not postpone every deadline. */
  const now = () => {
    const timeMs = clock.now();
    correctionMs += Math.max(0, lastTimeMs - timeMs);
    lastTimeMs = timeMs;
    return timeMs + correctionMs;
  };

  const isDue = deadline => {
    if (now() >= deadline) {
      return true;
    }
    earliestDeadline = Math.min(earliestDeadline, deadline);
    return false;
  };

  const handleTimer = () => {
    timer = null;
    requestEvaluation();
  };

  const updateTimer = () => {
    if (timer?.deadline === earliestDeadline) {
      return;
    }
    timer?.cancel();
    timer = Number.isFinite(earliestDeadline)
      ? {deadline: earliestDeadline, cancel: clock.setTimer(handleTimer, earliestDeadline - now())}
      : null;
  };

  const runEvaluation = () => {
    isEvaluationQueued = false;
    earliestDeadline = Infinity;
    evaluate();
    updateTimer();
  };

  /** Coalesces into one microtask, so that `evaluate` is never re-entered. */
  const requestEvaluation = () => {
    if (!isEvaluationQueued) {
      isEvaluationQueued = true;
      Promise.resolve().then(runEvaluation).catch(reportError);
    }
  };

  return {now, isDue, requestEvaluation};
};
