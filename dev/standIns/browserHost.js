import { createStore, del, get, keys, set } from 'idb-keyval'

const createElement = (tag, properties) => Object.assign(document.createElement(tag), properties)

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

  /** Opens the browser's file chooser. Resolves to nothing when it is cancelled. */
  async chooseFile(type = '*/*') {
    const input = createElement('input', { type: 'file', accept: String(type), hidden: true })
    document.body.append(input)
    await new Promise((close) => Object.assign(input, { onchange: close, oncancel: close }).click())
    input.remove()
    const [file] = input.files
    return file && { name: file.name, content: new Uint8Array(await file.arrayBuffer()) }
  },

  receiveFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }))
    createElement('a', { href, download: name }).click()
    URL.revokeObjectURL(href)
  },

  /** Opens the browser's print dialog, which can also save `html` as a PDF. */
  receivePrintJob({ name, html }) {
    document.getElementById('print-frame')?.remove()
    const frame = createElement('iframe', {
      id: 'print-frame',
      title: name,
      srcdoc: html,
      hidden: true,
    })
    frame.onload = () => frame.contentWindow.print()
    document.body.append(frame)
  },
}
