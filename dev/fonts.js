import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular'
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium'
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold'
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

// A phone has Roboto or its own system font, and the build embeds the icons.
const FACES = [
  ['Roboto', Roboto_400Regular, '400'],
  ['Roboto', Roboto_500Medium, '500'],
  ['Roboto', Roboto_700Bold, '700'],
  ['MaterialDesignIcons', icons, '400'],
]

export function loadFonts() {
  return Promise.all(
    FACES.map(async ([family, address, weight]) =>
      document.fonts.add(await new FontFace(family, `url("${address}")`, { weight }).load()),
    ),
  )
}
