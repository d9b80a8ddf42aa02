import { Ref } from './pdfjs'

async function findPage({ catalog, numPages }, destination) {
  try {
    const [target] =
      typeof destination === 'string' ? catalog.getDestination(destination) : destination
    const index = target instanceof Ref ? await catalog.getPageIndex(target) : target
    return Number.isInteger(index) && index >= 0 && index < numPages ? index + 1 : null
  } catch {
    return null
  }
}

/** Resolves to the outline entries that have a page, as `{ title, page, depth }`. */
export async function readBookmarks(document, yieldIfDue) {
  const bookmarks = []

  async function collectBookmarks(entries, depth) {
    for (const { title, dest, items } of entries) {
      const page = await findPage(document, dest)
      if (page) bookmarks.push({ title: title.replace(/[\s\0]+/g, ' ').trim(), page, depth })
      await yieldIfDue()
      await collectBookmarks(items, page ? depth + 1 : depth)
    }
  }

  await collectBookmarks(document.catalog.documentOutline ?? [], 0)
  return bookmarks
}
