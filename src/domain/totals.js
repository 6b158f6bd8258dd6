export const compareByStart = (first, second) => first.startAt - second.startAt;

/**
 * Summarizes a non-empty array of moments that is ordered by `startAt`. `durationMs` is the length
 * of the union of their intervals. A launch runs this over the whole history.
 */
export const summarizeMoments = moments => {
  let durationMs = 0;
  let endAt = -Infinity;
  for (let index = 0; index < moments.length; index += 1) {
    const {startAt, lastSeenAt} = moments[index];
    if (lastSeenAt > endAt) {
      durationMs += lastSeenAt - (startAt > endAt ? startAt : endAt);
      endAt = lastSeenAt;
    }
  }
  return {moments, momentCount: moments.length, durationMs, startAt: moments[0].startAt, endAt};
};

/** Returns the length of the union of the intervals of `moments`, ordered by `startAt`. */
export const getUnionDurationMs = moments =>
  moments.length > 0 ? summarizeMoments(moments).durationMs : 0;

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
