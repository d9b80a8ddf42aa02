import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { layout } from '../theme'
import { Caption } from './Caption'

export const WaitLine = ({ text }) => (
  <View style={layout.pair}>
    <ActivityIndicator aria-label={text} />
    <Caption variant="bodyLarge" style={layout.shrink}>
      {text}
    </Caption>
  </View>
)
