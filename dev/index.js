import { registerRootComponent } from 'expo'
import { InteractionManager } from 'react-native'
import { enableScreens } from 'react-native-screens'
import { loadFonts } from './fonts'
import { Preview } from './Preview'
import { createPreviewControls } from './previewControls'
import { createStandInDevice } from './standIns'
import { browserHost } from './standIns/browserHost'
import { createPdfComponent } from './standIns/pdf'

// Detaches inactive screens, which is the default on Android and iOS.
enableScreens()
// With a deadline, lists render further rows from a timer, as on a phone. Without one,
// react-native-web waits for an idle callback, which a browser may postpone indefinitely.
InteractionManager.setDeadline(16)

async function start() {
  const [device] = await Promise.all([createStandInDevice({ host: browserHost }), loadFonts()])
  const controls = createPreviewControls({ ...device, Pdf: createPdfComponent(device) })
  registerRootComponent(() => <Preview controls={controls} />)
  return controls
}

// Browser tests and benchmarks reach the stand-ins through this promise.
globalThis.preview = start()
