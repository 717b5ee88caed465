/**
 * A phone's database and files, in memory, as AsyncStorage and expo-file-system show them. As in those
 * libraries, a file is written in place, and a move deletes its target first. `onStep` runs at each point
 * where a kill would leave something different behind; `onCall` can throw, and for the database wait too.
 */
export const phone = (globalThis.fakePhone ??= {});

export function resetPhone({ rows = [], files = [] } = {}) {
  Object.assign(phone, { rows: new Map(rows), files: new Map(files), onStep: undefined, onCall: undefined });
}

export const snapshot = () => ({ rows: new Map(phone.rows), files: new Map(phone.files) });

function step(change) {
  change();
  phone.onStep?.();
}

const query = (name, run) => async (key, value) => {
  await phone.onCall?.(`database ${name}`, key);
  const result = run(key, value);
  await phone.onCall?.(`database answer`, key);
  return result;
};

export const asyncStorage = {
  getItem: query('read', (key) => phone.rows.get(key) ?? null),
  getAllKeys: query('read', () => [...phone.rows.keys()]),
  setItem: query('write', (key, value) => step(() => phone.rows.set(key, value))),
  removeItem: query('write', (key) => step(() => phone.rows.delete(key))),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

class File extends Entry {
  lastModified = 0;
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri).length;
  }
  textSync() {
    phone.onCall?.('file read', this.name);
    return phone.files.get(this.uri);
  }
  async text() {
    return this.textSync();
  }
  write(text) {
    step(() => phone.files.set(this.uri, text.slice(0, text.length / 2)));
    phone.onCall?.('file write', this.name);
    step(() => phone.files.set(this.uri, text));
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    step(() => phone.files.delete(this.uri));
  }
  moveSync(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
    if (target.exists) target.delete();
    phone.onCall?.('file move', this.name);
    step(() => phone.files.set(target.uri, phone.files.get(this.uri)).delete(this.uri));
    this.uri = target.uri;
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...phone.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}

export const fileSystem = { File, Directory, Paths: { document: 'documents', cache: 'cache' } };
