import { Settings } from 'luxon'

export const HOME_ZONE = 'Europe/Berlin'

export function moveToZone(zone) {
  globalThis.setTimeZone(zone)
  Settings.resetCaches()
}

export function describeInEachZone(defineTests) {
  describe.each([HOME_ZONE, 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (zone) => {
    beforeEach(() => moveToZone(zone))
    defineTests(zone)
  })
}
