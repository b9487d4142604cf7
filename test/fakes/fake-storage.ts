export function createFakeStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    getMany: jest.fn(async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    ),
    getAllKeys: jest.fn(async () => [...items.keys()]),
    setItem: jest.fn(async (key: string, value: string) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      items.delete(key);
    }),
    removeMany: jest.fn(async (keys: string[]) => {
      keys.forEach(key => items.delete(key));
    }),
  };
}
