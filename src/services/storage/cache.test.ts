import { z } from "zod";
import { createMemoryStorage } from "../../../test/fakes/memoryStorage";
import { nodeCipher } from "../../../test/fakes/nodeCipher";
import { openCache } from "./cache";
import { createEncryptedStorage } from "./encryptedStorage";

const LARGE_TEXT = "x".repeat(900_000);

function createTestStorage() {
  return createEncryptedStorage(createMemoryStorage(), createMemoryStorage(), nodeCipher);
}

async function fillCache(cache, keyPrefix) {
  for (let index = 0; index < 10; index += 1)
    await cache.writeEvictable(`${keyPrefix}${index}`, LARGE_TEXT);
}

it("reads the last of several writes that were not awaited", async () => {
  const cache = await openCache(createTestStorage());

  for (const value of [1, 2, 3]) void cache.writeEvictable("count", value);

  expect(await cache.read("count", z.number())).toBe(3);
});

it("reads a value that does not match its schema as absent", async () => {
  const cache = await openCache(createTestStorage());
  await cache.writeEvictable("count", "three");

  expect(await cache.read("count", z.number())).toBeUndefined();
});

it("evicts the oldest values when it is full", async () => {
  const cache = await openCache(createTestStorage());

  await fillCache(cache, "page");

  expect(await cache.read("page0", z.string())).toBeUndefined();
  expect(await cache.read("page9", z.string())).toHaveLength(LARGE_TEXT.length);
});

it("evicts values that an earlier run wrote", async () => {
  const storage = createTestStorage();
  await fillCache(await openCache(storage), "old");
  const cache = await openCache(storage);

  await fillCache(cache, "new");

  expect(await cache.read("old9", z.string())).toBeUndefined();
});

it("never evicts a durable value", async () => {
  const cache = await openCache(createTestStorage());
  await cache.writeDurable("queue", "unsent");

  await fillCache(cache, "page");

  expect(await cache.read("queue", z.string())).toBe("unsent");
});

it("evicts to make room for a durable value", async () => {
  const cache = await openCache(createTestStorage());
  await fillCache(cache, "page");

  for (const key of ["a", "b", "c"]) await cache.writeDurable(key, LARGE_TEXT);

  expect(await cache.read("c", z.string())).toHaveLength(LARGE_TEXT.length);
});

it("ignores writes after it is closed", async () => {
  const cache = await openCache(createTestStorage());
  await cache.close();

  await cache.writeDurable("draft", "late");

  expect(await cache.read("draft", z.string())).toBeUndefined();
});
