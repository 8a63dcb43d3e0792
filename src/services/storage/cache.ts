import { z } from "zod";
import { encodeUtf8 } from "@domain/encoding";
import type { EncryptedStorage } from "./encryptedStorage";

/** Raise this only together with a migration of the stored values. */
const FORMAT_VERSION = 1;
const INDEX_KEY = "cacheIndex";

// Android's AsyncStorage refuses a value over 2 MB and a total over 6 MB, and base64 adds a third.
// These limits leave about 2 MB for durable values.
const MAX_EVICTABLE_VALUE_BYTES = 1_000_000;
const MAX_EVICTABLE_TOTAL_BYTES = 3_000_000;

/** Key and byte count of each evictable value, least recently written first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** The session's persisted JSON values. Operations take effect in the order of their calls. */
export interface Cache {
  /** Resolves to undefined when the value is absent or does not match `schema`. */
  read<Schema extends z.ZodType>(
    key: string,
    schema: Schema,
  ): Promise<z.output<Schema> | undefined>;
  /** Stores a copy of server data. It may be evicted or skipped, and it never rejects. */
  writeEvictable(key: string, value: unknown): Promise<void>;
  /** Stores data that exists nowhere else. Evicts to make room, and rejects if that is not enough. */
  writeDurable(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Finishes the operations already called and ignores later writes. */
  close(): Promise<void>;
}

interface WaitingValue {
  value: unknown;
  written: Promise<void>;
}

function toStorageKey(key: string): string {
  return `v${FORMAT_VERSION}:${key}`;
}

export async function openCache(storage: EncryptedStorage): Promise<Cache> {
  async function readValue<Schema extends z.ZodType>(key: string, schema: Schema) {
    const json = await storage.getItem(toStorageKey(key));
    return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
  }

  const byteCounts = new Map(await readValue(INDEX_KEY, indexSchema));
  const waitingValues = new Map<string, WaitingValue>();
  const lastWrites = new Map<string, Promise<unknown>>();
  let lastWrite: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueWrite(key: string, write: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.resolve();
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => undefined);
    lastWrites.set(key, lastWrite);
    return result;
  }

  /** Values written to one key while an earlier one still waits replace it, and share its write. */
  function enqueueValue(key: string, value: unknown, write: (json: string) => Promise<void>) {
    const waiting = waitingValues.get(key);
    if (waiting) {
      waiting.value = value;
      return waiting.written;
    }
    const entry: WaitingValue = {
      value,
      written: enqueueWrite(key, () => {
        if (waitingValues.get(key) === entry) waitingValues.delete(key);
        return write(JSON.stringify(entry.value));
      }),
    };
    waitingValues.set(key, entry);
    return entry.written;
  }

  async function removeValue(key: string): Promise<void> {
    byteCounts.delete(key);
    await storage.removeItem(toStorageKey(key));
  }

  async function evictDownTo(maxByteCount: number): Promise<void> {
    let totalByteCount = [...byteCounts.values()].reduce((sum, count) => sum + count, 0);
    for (const [key, byteCount] of byteCounts) {
      if (totalByteCount <= maxByteCount) return;
      await removeValue(key);
      totalByteCount -= byteCount;
    }
  }

  async function storeEvictable(key: string, json: string): Promise<void> {
    const byteCount = encodeUtf8(json).length;
    if (byteCount > MAX_EVICTABLE_VALUE_BYTES) return removeValue(key);
    byteCounts.delete(key);
    await evictDownTo(MAX_EVICTABLE_TOTAL_BYTES - byteCount);
    byteCounts.set(key, byteCount);
    try {
      await storage.setItem(toStorageKey(INDEX_KEY), JSON.stringify([...byteCounts]));
      await storage.setItem(toStorageKey(key), json);
    } catch {
      // The storage is full. An outdated copy would mislead, so it goes too.
      await removeValue(key);
    }
  }

  async function storeDurable(key: string, json: string): Promise<void> {
    try {
      await storage.setItem(toStorageKey(key), json);
    } catch {
      await evictDownTo(0);
      await storage.setItem(toStorageKey(key), json);
    }
  }

  return {
    async read(key, schema) {
      await lastWrites.get(key);
      return readValue(key, schema);
    },
    writeEvictable: (key, value) => enqueueValue(key, value, (json) => storeEvictable(key, json)),
    writeDurable: (key, value) => enqueueValue(key, value, (json) => storeDurable(key, json)),
    remove(key) {
      waitingValues.delete(key);
      return enqueueWrite(key, () => removeValue(key));
    },
    async close() {
      isClosed = true;
      await lastWrite;
    },
  };
}
