import { Directory, File, Paths } from "expo-file-system";
import { createTestId } from "../../../../test/support/factories";
import { createExpoMediaDirectory } from "./expoMediaDirectory";

// These run against the in-memory mock that expo-file-system ships.
const createDirectory = () => createExpoMediaDirectory(new Directory(Paths.cache, createTestId()));

async function writeTwoParts(append) {
  append(Uint8Array.of(1, 2, 3));
  append(Uint8Array.of(4, 5));
}

it("reads a range of a file that was written in parts", async () => {
  const directory = createDirectory();
  await directory.writeFile("clip.mp4", writeTwoParts);

  expect([...(await directory.readBytes("clip.mp4", 2, 100))]).toEqual([3, 4, 5]);
});

it("leaves no file after a failed write", async () => {
  const directory = createDirectory();

  const write = directory.writeFile("clip.mp4", async (append) => {
    await writeTwoParts(append);
    throw new Error("download failed");
  });

  await expect(write).rejects.toThrow("download failed");
  expect(await directory.listFiles()).toEqual([]);
});

it("moves a file in", async () => {
  const directory = createDirectory();
  const source = new File(Paths.cache, createTestId());
  source.create();
  source.write(Uint8Array.of(1, 2));

  await directory.moveFile(source.uri, "photo.jpg");

  expect(await directory.listFiles()).toMatchObject([{ name: "photo.jpg", byteCount: 2 }]);
});

it("is empty after clear", async () => {
  const directory = createDirectory();
  await directory.writeFile("clip.mp4", writeTwoParts);

  await directory.clear();

  expect(await directory.findFile("clip.mp4")).toBeNull();
});
