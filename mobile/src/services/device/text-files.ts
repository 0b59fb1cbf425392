import { Directory, File, Paths } from 'expo-file-system';

/** A folder of text files. A file is there whole or not at all. */
export interface TextFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** In the documents folder, since the system may empty the cache folder. */
export function textFiles(...path: string[]): TextFiles {
  const folder = new Directory(Paths.document, ...path);
  const fileOf = (name: string) => new File(folder, name);
  function remove(name: string) {
    if (fileOf(name).exists) fileOf(name).delete();
  }
  return {
    names: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    read: async (name) => (fileOf(name).exists ? fileOf(name).text() : null),
    async write(name, text) {
      folder.create({ intermediates: true, idempotent: true });
      const partial = `${name}.partial`;
      try {
        fileOf(partial).write(text);
        await fileOf(partial).move(fileOf(name), { overwrite: true });
      } catch (error) {
        // It would hold the last of a full disk's room, which the queue needs.
        remove(partial);
        throw error;
      }
    },
    remove: async (name) => remove(name),
  };
}
