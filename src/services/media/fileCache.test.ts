import { createMemoryDirectory } from "../../../dev/media/nodeMediaServices";
import { openFileCache } from "./fileCache";

const createWriter = (byteCount) => jest.fn(async (append) => append(new Uint8Array(byteCount)));

async function listNames(directory) {
  return (await directory.listFiles()).map(({ name }) => name);
}

it("evicts the least recently used file past its limit", async () => {
  const directory = createMemoryDirectory();
  const cache = openFileCache(directory, 20);

  for (const name of ["a", "b", "a", "c"]) await cache.getOrWrite(name, createWriter(10));

  expect(await listNames(directory)).toEqual(["a", "c"]);
});

it("counts the files of an earlier run", async () => {
  const directory = createMemoryDirectory();
  await openFileCache(directory, 20).getOrWrite("old", createWriter(15));

  await openFileCache(directory, 20).getOrWrite("new", createWriter(10));

  expect(await listNames(directory)).toEqual(["new"]);
});

it("shares one write between parallel requests", async () => {
  const cache = openFileCache(createMemoryDirectory(), 20);
  const writeParts = createWriter(10);

  await Promise.all([cache.getOrWrite("a", writeParts), cache.getOrWrite("a", writeParts)]);

  expect(writeParts).toHaveBeenCalledTimes(1);
});

it("writes a file again after the system removed it", async () => {
  const directory = createMemoryDirectory();
  const cache = openFileCache(directory, 20);
  await cache.getOrWrite("a", createWriter(10));
  await directory.clear();

  await cache.getOrWrite("a", createWriter(10));

  expect(await listNames(directory)).toEqual(["a"]);
});

it("keeps nothing of a download that finishes after it is erased", async () => {
  const directory = createMemoryDirectory();
  const cache = openFileCache(directory, 20);

  const download = cache.getOrWrite("a", async (append) => {
    await cache.erase();
    append(new Uint8Array(10));
  });

  await expect(download).rejects.toMatchObject({ reason: "signedOut" });
  expect(await listNames(directory)).toEqual([]);
});
