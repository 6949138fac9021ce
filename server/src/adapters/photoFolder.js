import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Photo files in one folder, which several instances may share. */
export function createPhotoFolder(folder) {
  const fileOf = (name) => path.resolve(folder, name);
  return {
    async save(name, bytes) {
      await mkdir(folder, { recursive: true });
      await writeFile(fileOf(name), bytes, { flush: true });
    },
    read: (name) => readFile(fileOf(name)),
    remove: (name) => rm(fileOf(name), { force: true }),
  };
}
