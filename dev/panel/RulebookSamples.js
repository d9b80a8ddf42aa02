import { useState } from 'react'
import { Divider } from 'react-native-paper'
import { SettingsRow, SwitchRow } from '../../src/components'
import { selectMatchesByStatus, selectRulebooks, updateMatch } from '../../src/redux'
import { addRulebook } from '../../src/redux/rulebookThunks'
import { updateStoredState } from '../storeTables'

async function addSampleBooks({ dispatch, getState }, { rulebookFiles }) {
  const { SAMPLE_BOOKS } = await import('../samples/books')
  const findRulebook = ({ title }) =>
    selectRulebooks(getState()).find((rulebook) => rulebook.title === title)

  for (const sample of SAMPLE_BOOKS) {
    if (findRulebook(sample)) continue
    const bytes = await sample.build()
    const file = await rulebookFiles.stagePdf((stagingFile) => stagingFile.write(bytes))
    await dispatch(addRulebook(file, sample))
  }
  for (const { id, rulebookId } of selectMatchesByStatus(getState()).Active) {
    if (!rulebookId) dispatch(updateMatch(id, { rulebookId: findRulebook(SAMPLE_BOOKS[0]).id }))
  }
}

function setDiskFull(device, isFull) {
  device.fileSystem.disk.full = isFull
}

export const RulebookSamples = ({ controls: { device, restart } }) => {
  const [isFull, setIsFull] = useState(device.fileSystem.disk.full)

  return (
    <>
      <SettingsRow
        icon="book-plus-outline"
        title="Add sample rulebooks"
        description="Two invented books. The Active match gets the English one."
        onPress={() => restart(() => updateStoredState(device, addSampleBooks))}
      />
      <SwitchRow
        icon="harddisk-remove"
        title="Disk is full"
        description="Writing a file fails half way."
        checked={isFull}
        onChange={(isChecked) => {
          setDiskFull(device, isChecked)
          setIsFull(isChecked)
        }}
      />
      <Divider />
    </>
  )
}
