import fc from "fast-check";
import { createMemoryStorage } from "../../../test/fakes/memoryStorage";
import { nodeCipher } from "../../../test/fakes/nodeCipher";
import { createEncryptedStorage } from "./encryptedStorage";

function createTestStorage() {
  const plainStorage = createMemoryStorage();
  return {
    plainStorage,
    storage: createEncryptedStorage(plainStorage, createMemoryStorage(), nodeCipher),
  };
}

it("reads back any JSON text", async () => {
  const { storage } = createTestStorage();

  await fc.assert(
    fc.asyncProperty(fc.json({ stringUnit: "binary" }), async (json) => {
      await storage.setItem("key", json);
      expect(await storage.getItem("key")).toBe(json);
    }),
    { seed: 1 },
  );
});

it("stores no plaintext", async () => {
  const { plainStorage, storage } = createTestStorage();

  await storage.setItem("draft", "see you at eight");

  expect(atob(plainStorage.values.get("draft"))).not.toContain("eight");
});

it("reads a value that was moved to another key as absent", async () => {
  const { plainStorage, storage } = createTestStorage();
  await storage.setItem("first", "value");

  await plainStorage.setItem("second", plainStorage.values.get("first"));

  expect(await storage.getItem("second")).toBeNull();
});

it("cannot read a value that survived clear", async () => {
  const { plainStorage, storage } = createTestStorage();
  await storage.setItem("draft", "value");
  const sealed = plainStorage.values.get("draft");

  await storage.clear();
  await plainStorage.setItem("draft", sealed);

  expect(await storage.getItem("draft")).toBeNull();
});
