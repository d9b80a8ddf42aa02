import { ScrollView, StyleSheet } from 'react-native'
import { ThemeProvider } from 'react-native-paper'
import { SectionTitle, SettingsRow } from '../../src/components'
import { lightTheme, RADIUS } from '../../src/theme'
import { localDateOf } from '../../src/time'
import { buildSampleSeason } from '../samples/sampleSeason'
import { CalendarSwitches } from './CalendarSwitches'
import { NetworkSwitches } from './NetworkSwitches'
import { RulebookSamples } from './RulebookSamples'
import { StorageSwitches } from './StorageSwitches'

export const DevPanel = ({ controls }) => (
  <ThemeProvider theme={lightTheme}>
    <ScrollView role="complementary" aria-label="Dev panel" style={styles.panel}>
      <SectionTitle title="Sample data" />
      <SettingsRow
        icon="database-import-outline"
        title="Load sample season"
        description="Three years of matches up to today. Replaces what the app holds."
        onPress={() => controls.loadTables(buildSampleSeason(localDateOf(controls.device.now())))}
      />
      <RulebookSamples controls={controls} />
      <StorageSwitches controls={controls} />
      <NetworkSwitches controls={controls} />
      <CalendarSwitches controls={controls} />
    </ScrollView>
  </ThemeProvider>
)

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    width: 420,
    maxHeight: 864,
    borderRadius: RADIUS,
    backgroundColor: lightTheme.colors.surface,
  },
})
