import { createCalendar } from './calendar'
import { createDocumentPicker } from './documentPicker'
import { createFileSystem } from './fileSystem'
import { createKeyValueStorage, sha256 } from './keyValueStorage'
import { createMemoryHost } from './memoryHost'
import { createNetInfo } from './netInfo'
import { createPrint } from './print'
import { createSharing } from './sharing'
import { createBlobUtil, createKeepAwake, createLinking, createSplashScreen } from './system'

/**
 * A `device` of stand-ins that behave like the native modules of `platform`, all but `Pdf`.
 * The `host` is what they keep their data in and talk to: memory in tests, or the browser.
 */
export async function createStandInDevice({
  platform = 'android',
  host = createMemoryHost(),
} = {}) {
  const [fileSystem, calendar] = await Promise.all([
    createFileSystem({ platform, shelf: host.openShelf('files') }),
    createCalendar({ platform, shelf: host.openShelf('calendar') }),
  ])

  return {
    platform,
    host,
    fileSystem,
    calendar,
    keyValueStorage: createKeyValueStorage({ platform, shelf: host.openShelf('keyValues') }),
    documentPicker: createDocumentPicker({ host, fileSystem }),
    sharing: createSharing({ host, fileSystem }),
    print: createPrint({ host, fileSystem }),
    netInfo: createNetInfo(),
    blobUtil: createBlobUtil(),
    keepAwake: createKeepAwake(),
    linking: createLinking(),
    splashScreen: createSplashScreen(),
    getRandomValues: (array) => crypto.getRandomValues(array),
    sha256,
    newId: () => crypto.randomUUID(),
    now: () => new Date(),
  }
}
