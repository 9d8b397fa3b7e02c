const REPEAT_AFTER_ABSENCE_MS = 3000;

/**
 * Returns `selectNewCode(codes, {now, isPaused})`, which takes the codes of each camera frame and returns at most one.
 * A code is returned again only after it has been out of view for REPEAT_AFTER_ABSENCE_MS.
 */
export function createScanFilter() {
  const lastSeenTimes = new Map();

  return function selectNewCode(codes, {now, isPaused}) {
    const isRepeated = ({value}) => now - (lastSeenTimes.get(value) ?? -Infinity) < REPEAT_AFTER_ABSENCE_MS;
    // When a box shows an EAN and a DataMatrix, the longer one also has the batch and the expiry.
    const newCodes = codes.filter((code) => !isRepeated(code));
    const [newCode] = isPaused ? [] : newCodes.sort((first, second) => second.value.length - first.value.length);
    for (const {value} of codes.filter((code) => code === newCode || isRepeated(code))) {
      lastSeenTimes.set(value, now);
    }
    return newCode;
  };
}
