import { File, FileMode, type Directory } from "expo-file-system";
import type { MediaDirectory } from "../MediaServices";

export function createExpoMediaDirectory(directory: Directory): MediaDirectory {
  function createDirectory(): void {
    directory.create({ intermediates: true, idempotent: true });
  }

  function removeFile(name: string): void {
    const file = new File(directory, name);
    if (file.exists) file.delete();
  }

  return {
    async listFiles() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, byteCount: file.size, time: file.lastModified ?? 0 }))
        .sort((first, second) => first.time - second.time);
    },
    async findFile(name) {
      const file = new File(directory, name);
      return file.exists ? { name, uri: file.uri, byteCount: file.size } : null;
    },
    async readBytes(name, offset, maxByteCount) {
      const file = new File(directory, name);
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(maxByteCount, file.size - offset));
      } finally {
        handle.close();
      }
    },
    async writeFile(name, writeParts) {
      const partialName = `${name}.partial`;
      const partialFile = new File(directory, partialName);
      partialFile.create({ intermediates: true, overwrite: true });
      try {
        await writeParts((bytes) => partialFile.write(bytes, { append: true }));
        partialFile.moveSync(new File(directory, name), { overwrite: true });
      } finally {
        removeFile(partialName);
      }
    },
    async moveFile(sourceUri, name) {
      createDirectory();
      await new File(sourceUri).move(new File(directory, name), { overwrite: true });
    },
    removeFile: async (name) => removeFile(name),
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}
