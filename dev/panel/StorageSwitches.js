import { useState } from 'react'
import { SectionTitle, SettingsRow, SwitchRow } from '../../src/components'

const STALL_MS = 6000
const stall = () => new Promise((resume) => setTimeout(resume, STALL_MS))

const FAULTS = [
  { title: 'Writes fail', kind: 'write', fault: () => 'fail' },
  { title: 'Writes take 6 s a row', kind: 'write', fault: stall },
  { title: 'Reads fail', kind: 'read', fault: 'fail' },
  { title: 'Reads take 6 s', kind: 'read', fault: STALL_MS },
]

export const StorageSwitches = ({ controls }) => {
  const storage = controls.device.keyValueStorage
  const [faults, setFaults] = useState(storage.faults)
  const switchFault = (kind, fault) =>
    setFaults({ ...Object.assign(storage.faults, { [kind]: fault }) })

  return (
    <>
      <SectionTitle title="Storage" />
      {FAULTS.map(({ title, kind, fault }) => (
        <SwitchRow
          key={title}
          title={title}
          checked={faults[kind] === fault}
          onChange={(on) => switchFault(kind, on ? fault : null)}
        />
      ))}
      <SettingsRow
        icon="restart"
        title="Kill and restart the app"
        description="Changes that are not saved yet are lost."
        onPress={() => controls.killAndStart()}
      />
      <SettingsRow
        icon="database-alert-outline"
        title="Damage a stored row"
        description="Restarts on the recovery screen."
        onPress={() => controls.killAndStart(storage.damageLongestRow)}
      />
      <SettingsRow
        icon="database-off-outline"
        title="Lose the database"
        description="As Android does after a failed open. Files stay."
        onPress={() => controls.killAndStart(storage.loseAllRows)}
      />
    </>
  )
}
