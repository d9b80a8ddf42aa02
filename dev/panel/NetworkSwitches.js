import { useState } from 'react'
import { View } from 'react-native'
import { Caption, SectionTitle, SelectChip, SwitchRow } from '../../src/components'
import { layout } from '../../src/theme'
import { STAND_IN_ORIGIN } from '../server/urls'

const RESPONSE_MODE_LABELS = {
  fixed: 'Fixed list',
  changed: 'Changed list',
  empty: 'Empty list',
  malformed: 'Malformed',
  failing: 'Error 503',
  delayed: 'Delayed 20 s',
}

export const NetworkSwitches = ({ controls }) => {
  const [isAirplaneModeOn, setIsAirplaneModeOn] = useState(false)
  // The server outlives this page, so its mode is unknown until one is selected.
  const [responseMode, setResponseMode] = useState(null)
  const [isServerUnreachable, setIsServerUnreachable] = useState(false)

  function changeAirplaneMode(isOn) {
    controls.device.netInfo.setAirplaneMode(isOn)
    setIsAirplaneModeOn(isOn)
  }

  async function changeResponseMode(mode) {
    try {
      await fetch(`${STAND_IN_ORIGIN}/mode/${mode}`, { method: 'POST' })
      setResponseMode(mode)
      setIsServerUnreachable(false)
    } catch {
      setIsServerUnreachable(true)
    }
  }

  return (
    <>
      <SectionTitle title="Network" />
      <SwitchRow
        icon="airplane"
        title="Airplane mode"
        checked={isAirplaneModeOn}
        onChange={changeAirplaneMode}
      />
      <Caption style={layout.inset} tone={isServerUnreachable ? 'error' : undefined}>
        {isServerUnreachable
          ? `No stand-in server answers at ${STAND_IN_ORIGIN}. "npm run dev" starts it.`
          : 'Response of the match source and the catalogue:'}
      </Caption>
      <View role="radiogroup" aria-label="Server response" style={[layout.wrap, layout.inset]}>
        {Object.entries(RESPONSE_MODE_LABELS).map(([mode, label]) => (
          <SelectChip
            key={mode}
            label={label}
            checked={mode === responseMode}
            onPress={() => changeResponseMode(mode)}
          />
        ))}
      </View>
    </>
  )
}
