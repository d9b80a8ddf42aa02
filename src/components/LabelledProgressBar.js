import { View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { Caption } from './Caption'

/** `progress` runs from 0 to 1. Null shows an indeterminate bar. */
export const LabelledProgressBar = ({ label, progress }) => (
  <>
    <Caption>{label}</Caption>
    <View>
      {progress === null ? (
        <ProgressBar aria-label={label} indeterminate />
      ) : (
        <ProgressBar
          aria-label={label}
          aria-valuenow={Math.round(progress * 100)}
          animatedValue={progress}
        />
      )}
    </View>
  </>
)
