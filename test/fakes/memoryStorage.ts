import type { PlainStorage } from "@/services/storage/encryptedStorage";

const MAX_VALUE_LENGTH = 2 * 1024 * 1024;
const MAX_TOTAL_LENGTH = 6 * 1024 * 1024;

export interface MemoryStorage extends PlainStorage {
  values: Map<string, string>;
}

/** Stands in for AsyncStorage and the secure store. It refuses what Android's AsyncStorage refuses. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      const storedLength = [...values.values()].reduce((sum, stored) => sum + stored.length, 0);
      const totalLength = storedLength - (values.get(key)?.length ?? 0) + value.length;
      if (value.length > MAX_VALUE_LENGTH || totalLength > MAX_TOTAL_LENGTH) {
        throw new Error(`no room for ${value.length} bytes under key ${key}`);
      }
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
    clear: async () => values.clear(),
  };
}
