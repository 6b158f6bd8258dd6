import {sumByteCounts} from './chunks';

/** Returns a function to call with each of `chunks` once it is transferred. */
export const trackProgress = (chunks, onProgress) => {
  const totalByteCount = sumByteCounts(chunks);
  let completedByteCount = 0;
  onProgress({completedByteCount, totalByteCount});
  return chunk => {
    completedByteCount += chunk.byteCount;
    onProgress({completedByteCount, totalByteCount});
  };
};
