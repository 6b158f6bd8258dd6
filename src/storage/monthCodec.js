// Most moments are closed and have nothing added. A month stores each as a short array, with an
// object only for the fields that differ from that case. Parsing dominates a launch, and this form
// is about a third of the size of the full records.

const NO_ROWS = Object.freeze([]);

const decodeMoment = (row, connectionIds) => {
  const startAt = row[2];
  const endAt = startAt + row[3];
  const moment = {
    id: row[0],
    connectionId: connectionIds[row[1]],
    startAt,
    endAt,
    lastSeenAt: endAt,
    startOffsetMinutes: row[4],
    endOffsetMinutes: row[4],
    state: 'closed',
    favorite: false,
    note: null,
    notifiedAt: startAt,
    isManual: false,
    media: NO_ROWS,
    points: NO_ROWS,
  };
  return row.length > 5 ? Object.assign(moment, row[5]) : moment;
};

// The comparison with the decoded row makes the encoding lossless for any field.
const encodeMoment = (moment, connectionIds) => {
  const {id, connectionId, startAt, lastSeenAt, startOffsetMinutes} = moment;
  const connectionIndex = connectionIds.indexOf(connectionId);
  const row = [id, connectionIndex, startAt, lastSeenAt - startAt, startOffsetMinutes];
  const defaults = decodeMoment(row, connectionIds);
  for (const field in moment) {
    const value = moment[field];
    if (value !== defaults[field] && !(defaults[field] === NO_ROWS && value.length === 0)) {
      (row[5] ??= {})[field] = value;
    }
  }
  return row;
};

export const encodeMonth = moments => {
  const connectionIds = [...new Set(moments.map(moment => moment.connectionId))];
  return {connectionIds, rows: moments.map(moment => encodeMoment(moment, connectionIds))};
};

export const decodeMonth = ({connectionIds, rows}) =>
  rows.map(row => decodeMoment(row, connectionIds));
