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
  return {
    names: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    read: async (name) => (fileOf(name).exists ? fileOf(name).text() : null),
    async write(name, text) {
      folder.create({ intermediates: true, idempotent: true });
      const partial = fileOf(`${name}.partial`);
      partial.write(text);
      await partial.move(fileOf(name), { overwrite: true });
    },
    async remove(name) {
      if (fileOf(name).exists) fileOf(name).delete();
    },
  };
}
