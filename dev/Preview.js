import { useSyncExternalStore } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import App from '../App'
import { layout, lightTheme } from '../src/theme'
import { DevPanel } from './panel/DevPanel'
import { STAND_IN_SETTINGS } from './server/urls'

// Wider than a tablet upright or a phone on its side.
const DESK_WIDTH = 1000

export const Preview = ({ controls }) => {
  const onDesk = useWindowDimensions().width >= DESK_WIDTH
  const run = useSyncExternalStore(controls.subscribe, controls.getRun)

  return (
    <View style={onDesk ? styles.desk : layout.fill}>
      <View style={onDesk ? styles.phone : layout.fill}>
        {run && <App key={run} device={controls.device} presetSettings={STAND_IN_SETTINGS} />}
      </View>
      {onDesk && <DevPanel controls={controls} />}
    </View>
  )
}

const { colors } = lightTheme

const styles = StyleSheet.create({
  desk: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 40,
    padding: 16,
    backgroundColor: colors.primaryContainer,
  },
  phone: {
    width: 410,
    maxHeight: 864,
    borderWidth: 10,
    borderRadius: 32,
    overflow: 'hidden',
    borderColor: colors.onSurface,
    backgroundColor: colors.primary,
  },
})
