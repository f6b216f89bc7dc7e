// AsyncStorage as Android has it: a read of more than 2 MB fails.

const MOST_READ_BYTES = 2 * 1024 * 1024;

/** The stored text, and faults that a test can switch on. */
export const disk = {
  values: new Map(),
  written: [],
  beforeRead: () => {},
  beforeWrite: () => {},
};

export function resetDisk(pairs = []) {
  Object.assign(disk, { values: new Map(pairs), written: [], beforeRead() {}, beforeWrite() {} });
}

export default {
  getAllKeys: async () => [...disk.values.keys()],
  async getItem(key) {
    await disk.beforeRead(key);
    const text = disk.values.get(key) ?? null;
    if (text && Buffer.byteLength(text) > MOST_READ_BYTES) throw new Error('Row too big');
    return text;
  },
  async setItem(key, text) {
    await disk.beforeWrite(key);
    disk.values.set(key, text);
    disk.written.push(key);
  },
  async multiRemove(keys) {
    keys.forEach((key) => disk.values.delete(key));
  },
};
