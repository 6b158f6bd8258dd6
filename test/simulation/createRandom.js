/** A seeded generator (SplitMix32). Equal seeds give equal sequences. */
export const createRandom = seed => {
  let state = Math.imul(seed, 0x85ebca6b);

  const nextFraction = () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };

  const nextInteger = (min, max) => min + Math.floor(nextFraction() * (max - min + 1));

  return {
    nextInteger,
    nextBoolean: probability => nextFraction() < probability,
    nextBytes: byteCount => Uint8Array.from({length: byteCount}, () => nextInteger(0, 255)),
    nextExponential: mean => -mean * Math.log(1 - nextFraction()),
    nextGaussian: (mean, deviation) =>
      mean +
      deviation *
        Math.sqrt(-2 * Math.log(1 - nextFraction())) *
        Math.cos(2 * Math.PI * nextFraction()),
  };
};
