import {throwIfCanceled} from '../backup/cancellation';
import {assertFreeSpace} from '../backup/freeSpace';
import {getDayKey} from '../domain/time';
import {planParts} from './planParts';
import {prepareEntries} from './prepareEntries';
import {writeZipFile} from './writeZipFile';

const getPartFileName = (dayKey, partNumber, partCount) =>
  `Nearkeep export ${dayKey}${partCount > 1 ? ` part ${partNumber} of ${partCount}` : ''}.zip`;

const writePart = async (context, {entries, path, part}) => {
  let reportedPercent = null;
  const reportProgress = writtenByteCount => {
    const percent = Math.floor((100 * writtenByteCount) / part.byteCount);
    if (percent !== reportedPercent) {
      reportedPercent = percent;
      context.onStatus({step: 'writing', part, percent});
    }
  };
  reportProgress(0);
  await assertFreeSpace(context.fileStore, part.byteCount);
  return writeZipFile(context, {entries, path, onProgress: reportProgress});
};

/**
 * The picker opens only on the user's request, never by itself over the lock screen or from the
 * background. A dismissed picker or a failed copy keeps the part for another attempt.
 */
const savePart = async (context, {path, part}) => {
  const {documentPicker, reportError, signal, onStatus, waitForSaveRequest} = context;
  const file = {path, fileName: part.fileName, mimeType: 'application/zip'};
  let isSaved = false;
  let hasSaveFailed = false;
  while (!isSaved) {
    throwIfCanceled(signal);
    onStatus({step: 'ready', part, hasSaveFailed});
    await waitForSaveRequest();
    throwIfCanceled(signal);
    onStatus({step: 'saving', part});
    try {
      isSaved = await documentPicker.saveFile(file);
      hasSaveFailed = false;
    } catch (error) {
      if (error.code !== 'DISK_FULL') {
        reportError(error);
      }
      hasSaveFailed = true;
    }
  }
};

const exportParts = async context => {
  const {workDirectory, fileStore, clock} = context;
  const dayKey = getDayKey(clock.now(), clock.getUtcOffsetMinutes(clock.now()));
  const prepared = await prepareEntries(context);
  const plannedParts = planParts(prepared.entries);
  const partCount = plannedParts.length;
  const path = `${workDirectory}/part.zip`;
  let {missingFileCount} = prepared;

  for (const [index, {entries, byteCount}] of plannedParts.entries()) {
    const partNumber = index + 1;
    const fileName = getPartFileName(dayKey, partNumber, partCount);
    const part = {partNumber, partCount, fileName, byteCount};
    missingFileCount += await writePart(context, {entries, path, part});
    await savePart(context, {path, part});
    await fileStore.remove(path);
  }
  return {partCount, missingFileCount};
};

/**
 * Exports `state` as ZIP files, with one part on the phone at a time. `context` is the services,
 * with `state`, `signal`, `onStatus({step, part})` and `waitForSaveRequest()`, which must also
 * resolve when `signal` aborts. Resolves to `{partCount, missingFileCount}`, or rejects with
 * CANCELED or DISK_FULL.
 */
export const runExport = async context => {
  const {storage, fileStore, crypto, reportError} = context;
  const workDirectory = `${await storage.getScratchDirectory()}/export-${crypto.randomUuid()}`;
  try {
    await fileStore.makeDirectory(workDirectory);
    return await exportParts({...context, workDirectory});
  } finally {
    await fileStore.remove(workDirectory).catch(reportError);
  }
};
