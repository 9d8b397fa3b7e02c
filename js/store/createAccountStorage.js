/** Returns the JSON values of one account within `storage`. After `eraseValues` it refuses writes, so nothing reappears. */
export function createAccountStorage(storage, userId) {
  const accountPrefix = `account/${userId}/`;
  let isErased = false;
  const pendingWrites = new Set();

  async function listStorageKeys(keyPrefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(accountPrefix + keyPrefix));
  }

  /** Resolves with the values whose key starts with `keyPrefix`, by key. */
  async function readValues(keyPrefix) {
    const texts = await storage.getMany(await listStorageKeys(keyPrefix));
    return Object.fromEntries(
      Object.entries(texts).map(([key, text]) => [key.slice(accountPrefix.length), JSON.parse(text)]),
    );
  }

  /** Resolves with null when `key` has no value. */
  async function readValue(key) {
    const texts = await storage.getMany([accountPrefix + key]);
    return JSON.parse(texts[accountPrefix + key] ?? 'null');
  }

  /** Writes all of `values`, or none. */
  async function writeValues(values) {
    if (isErased) {
      throw new Error('The account storage is erased.');
    }
    const entries = Object.entries(values).map(([key, value]) => [accountPrefix + key, JSON.stringify(value)]);
    const write = storage.setMany(Object.fromEntries(entries));
    pendingWrites.add(write);
    try {
      await write;
    } finally {
      pendingWrites.delete(write);
    }
  }

  async function eraseValues() {
    isErased = true;
    await Promise.allSettled([...pendingWrites]);
    await storage.removeMany(await listStorageKeys(''));
  }

  return {
    readValue,
    readValues,
    writeValues,
    removeValues: (keys) => storage.removeMany(keys.map((key) => accountPrefix + key)),
    eraseValues,
  };
}
