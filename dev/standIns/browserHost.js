import { createStore, del, get, keys, set } from 'idb-keyval'

export const browserHost = {
  openShelf(name) {
    const store = createStore(`rangeclear-${name}`, name)
    return {
      get: (key) => get(key, store),
      set: (key, value) => set(key, value, store),
      delete: (key) => del(key, store),
      keys: () => keys(store),
    }
  },
}
