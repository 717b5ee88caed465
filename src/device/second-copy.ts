import { Directory, File, Paths } from 'expo-file-system';

// On iOS the documents folder goes to iCloud with the phone's backup, and matches stay on the device.
const folder = new Directory(process.env.EXPO_OS === 'ios' ? Paths.cache : Paths.document, 'second-copy');

/*
 * A write is not atomic, and a move deletes its target first. So text goes to `part`, is renamed `next`
 * once whole, and then takes the place of `json`: wherever a kill falls, one of the last two is whole.
 */
type Stage = 'part' | 'next' | 'json';
const WHOLE_NAME = /^(.+)\.(?:next|json)$/;

function fileOf(key: string, stage: Stage): File {
  return new File(folder, `${key.replaceAll(':', '.')}.${stage}`);
}

function existing(key: string, stages: Stage[]): File[] {
  return stages.map((stage) => fileOf(key, stage)).filter((file) => file.exists);
}

/** Each record as a file of its own, outside the database. */
export const secondCopy = {
  get: (key: string): string | undefined => existing(key, ['next', 'json'])[0]?.textSync(),

  set(key: string, value: string): void {
    const promote = (): void =>
      existing(key, ['next'])[0]?.moveSync(fileOf(key, 'json'), { overwrite: true });
    folder.create({ idempotent: true, intermediates: true });
    promote();
    const part = fileOf(key, 'part');
    part.write(value);
    part.moveSync(fileOf(key, 'next'));
    promote();
  },

  remove(key: string): void {
    for (const file of existing(key, ['part', 'json', 'next'])) file.delete();
  },

  keys: (): string[] =>
    (folder.exists ? folder.list() : []).flatMap(
      ({ name }) => WHOLE_NAME.exec(name)?.[1]?.replaceAll('.', ':') ?? [],
    ),
};
