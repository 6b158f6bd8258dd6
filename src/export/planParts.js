// A part stays below 2 GiB and 65,535 entries, so that it needs no ZIP64 and no reader overflows.
const MAX_PART_BYTE_COUNT = 2_000_000_000;
const MAX_PART_ENTRY_COUNT = 65_000;

// An entry has a local header, a data descriptor and a central directory header.
const ENTRY_OVERHEAD_BYTE_COUNT = 30 + 16 + 46;
const END_RECORD_BYTE_COUNT = 22;

// Both headers hold the name, which is ASCII.
const getStoredByteCount = ({name, byteCount}) =>
  ENTRY_OVERHEAD_BYTE_COUNT + 2 * name.length + byteCount;

/** Splits `entries`, in order, into `{entries, byteCount}`, where `byteCount` is the ZIP's size. */
export const planParts = entries => {
  const parts = [];
  for (const entry of entries) {
    const storedByteCount = getStoredByteCount(entry);
    const lastPart = parts.at(-1);
    if (
      lastPart?.entries.length < MAX_PART_ENTRY_COUNT &&
      lastPart.byteCount + storedByteCount <= MAX_PART_BYTE_COUNT
    ) {
      lastPart.entries.push(entry);
      lastPart.byteCount += storedByteCount;
    } else {
      parts.push({entries: [entry], byteCount: END_RECORD_BYTE_COUNT + storedByteCount});
    }
  }
  return parts;
};
