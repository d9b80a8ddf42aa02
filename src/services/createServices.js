import { createBackups } from './backups'
import { createBookReader } from './bookReader'
import { createCalendar } from './calendar'
import { createNetwork } from './network'
import { createPicker } from './picker'
import { createReports } from './reports'
import { createRulebookFiles } from './rulebookFiles'
import { createSharing } from './sharing'
import { createStorage } from './storage'

export function createServices(device) {
  const { now, newId, Pdf, keepAwake, linking, splashScreen } = device
  const picker = createPicker(device)
  const sharing = createSharing(device)
  const bookReader = createBookReader(device)

  return {
    now,
    newId,
    Pdf,
    keepAwake,
    linking,
    splashScreen,
    storage: createStorage(device),
    backups: createBackups(device, { picker, sharing }),
    bookReader,
    rulebookFiles: createRulebookFiles(device, { picker, bookReader }),
    network: createNetwork(device),
    calendar: createCalendar(device),
    reports: createReports(device, { sharing }),
  }
}
