import { useDispatch } from 'react-redux'
import { ActionButton } from '../../components'
import { settingsChanged } from '../../redux'

export const WelcomeScreen = () => {
  const dispatch = useDispatch()
  return (
    <ActionButton label="Skip" onPress={() => dispatch(settingsChanged({ welcomeSeen: true }))} />
  )
}
