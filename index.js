import { registerRootComponent } from 'expo'
import App from './App'
import { device } from './src/device'

device.splashScreen.preventAutoHideAsync()
registerRootComponent(() => <App device={device} />)
