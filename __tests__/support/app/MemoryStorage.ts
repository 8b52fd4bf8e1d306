export class MemoryStorage {
  entries = new Map();

  getItem = jest.fn(async (key) => this.entries.get(key) ?? null);
  setItem = jest.fn(async (key, value) => void this.entries.set(key, value));
  removeItem = jest.fn(async (key) => void this.entries.delete(key));
  getAllKeys = jest.fn(async () => [...this.entries.keys()]);
}
