import { configureGlobal } from 'fast-check'
import { HOME_ZONE, moveToZone } from './timeZones'

configureGlobal({ seed: 20270503 })
beforeEach(() => moveToZone(HOME_ZONE))
