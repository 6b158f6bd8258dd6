export const compareByStart = (first, second) => first.startAt - second.startAt;

/** Returns the length of the union of the intervals of `moments`, ordered by `startAt`. */
export const getUnionDurationMs = moments => {
  let durationMs = 0;
  let coveredUntil = -Infinity;
  for (const {startAt, lastSeenAt} of moments) {
    if (lastSeenAt > coveredUntil) {
      durationMs += lastSeenAt - Math.max(startAt, coveredUntil);
      coveredUntil = lastSeenAt;
    }
  }
  return durationMs;
};

/** Summarizes a non-empty array of moments that is ordered by `startAt`. */
export const summarizeMoments = moments => ({
  moments,
  momentCount: moments.length,
  durationMs: getUnionDurationMs(moments),
  startAt: moments[0].startAt,
  endAt: moments.reduce((endAt, moment) => Math.max(endAt, moment.lastSeenAt), -Infinity),
});

const groupOverlappingSummaries = summaries => {
  const groups = [];
  let coveredUntil = -Infinity;
  for (const summary of [...summaries].sort(compareByStart)) {
    if (summary.startAt < coveredUntil) {
      groups.at(-1).push(summary);
    } else {
      groups.push([summary]);
    }
    coveredUntil = Math.max(coveredUntil, summary.endAt);
  }
  return groups;
};

const getGroupDurationMs = group =>
  group.length === 1
    ? group[0].durationMs
    : getUnionDurationMs(group.flatMap(summary => summary.moments).sort(compareByStart));

/**
 * Returns `{momentCount, durationMs}` over several results of summarizeMoments. It reads moments
 * again only where summaries overlap, as when a moment runs into the next month's first moment.
 */
export const combineSummaries = summaries => ({
  momentCount: summaries.reduce((count, summary) => count + summary.momentCount, 0),
  durationMs: groupOverlappingSummaries(summaries).reduce(
    (durationMs, group) => durationMs + getGroupDurationMs(group),
    0,
  ),
});
