import {Buffer} from 'buffer';
import {throwIfCanceled} from '../backup/cancellation';
import {listMediaRows} from '../storage/references';
import {formatMonthMarkdown} from './formatMonthMarkdown';
import {createMonthRecord, createOverviewRecord, getMediaName, getPictureName} from './records';

const ROOT_DIRECTORY = 'Nearkeep';

const formatJson = record => `${JSON.stringify(record, null, 2)}\n`;

/** Resolves to a Map from file name to size, which is null for a missing file. */
const measureMediaFiles = async ({state, fileStore, storage, signal}) => {
  const byteCounts = new Map();
  for (const {fileName} of listMediaRows(state)) {
    throwIfCanceled(signal);
    byteCounts.set(fileName, await fileStore.getByteCount(storage.getMediaPath(fileName)));
  }
  return byteCounts;
};

/**
 * Resolves to `{entries, missingFileCount}`, where an entry is `{name, path, byteCount}`. Text files
 * are written to `workDirectory` one at a time, so only one month's text is in memory.
 */
export const prepareEntries = async context => {
  const {state, workDirectory, fileStore, storage, clock, signal} = context;
  const byteCounts = await measureMediaFiles(context);
  const hasFile = row => byteCounts.get(row.fileName) !== null;
  const source = {state, hasFile, uses24HourFormat: clock.uses24HourFormat()};
  const entries = [];

  const addEntry = (name, path, byteCount) =>
    entries.push({name: `${ROOT_DIRECTORY}/${name}`, path, byteCount});

  const addTextEntry = async (name, text) => {
    throwIfCanceled(signal);
    const path = `${workDirectory}/entry-${entries.length}`;
    const bytes = Buffer.from(text);
    await fileStore.writeBytes(path, bytes);
    addEntry(name, path, bytes.length);
  };

  const addMediaEntry = (name, row) => {
    if (hasFile(row)) {
      addEntry(name, storage.getMediaPath(row.fileName), byteCounts.get(row.fileName));
    }
  };

  // All text comes first, so that the first part holds the whole written history.
  const monthKeys = Object.keys(state.moments).sort();
  await addTextEntry('nearkeep.json', formatJson(createOverviewRecord(source, clock.now())));
  for (const key of monthKeys) {
    await addTextEntry(`${key}/${key}.md`, formatMonthMarkdown(key, source));
    await addTextEntry(`${key}/${key}.json`, formatJson(createMonthRecord(key, source)));
  }
  for (const picture of Object.values(state.connections).flatMap(item => item.picture ?? [])) {
    addMediaEntry(getPictureName(picture), picture);
  }
  for (const key of monthKeys) {
    for (const moment of state.moments[key]) {
      moment.media.forEach(row => addMediaEntry(`${key}/${getMediaName(row, moment)}`, row));
    }
  }

  const missingFileCount = [...byteCounts.values()].filter(count => count === null).length;
  return {entries, missingFileCount};
};
