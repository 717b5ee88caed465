/** Text kept on the device by key. Each write lands whole or not at all, and a failure rejects. */
export interface Storage {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** The keys that start with `prefix`, in no set order. */
  list(prefix: string): Promise<string[]>;
}

/** The one record that can be rebuilt from the others, and so has no second copy. */
export const INDEX_KEY = 'index';
