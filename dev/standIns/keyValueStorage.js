export function createKeyValueStorage({ shelf }) {
  return {
    getItem: async (key) => (await shelf.get(key)) ?? null,
    whenIdle: () => new Promise((idle) => setTimeout(idle, 300)),
    setItem: shelf.set,
    removeItem: shelf.delete,
  }
}
