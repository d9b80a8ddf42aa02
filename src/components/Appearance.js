import { StatusBar } from 'expo-status-bar'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { LocaleProvider } from '../i18n'
import { selectSettings } from '../redux'
import { darkTheme, lightTheme } from '../theme'
import { Glyph } from './Glyph'

const paperSettings = { icon: (props) => <Glyph {...props} /> }

/** Language and theme: as chosen in Settings, or else as on the phone. */
export const Appearance = ({ children }) => {
  const language = useSelector((state) => selectSettings(state).language)
  const chosenTheme = useSelector((state) => selectSettings(state).theme)
  const phoneTheme = useColorScheme()
  const theme = (chosenTheme ?? phoneTheme) === 'dark' ? darkTheme : lightTheme

  return (
    <LocaleProvider chosenLanguage={language}>
      <PaperProvider theme={theme} settings={paperSettings}>
        <StatusBar style="light" />
        {children}
      </PaperProvider>
    </LocaleProvider>
  )
}
