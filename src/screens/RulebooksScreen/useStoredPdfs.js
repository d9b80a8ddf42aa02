import { useIsFocused } from '@react-navigation/native'
import { useReducer } from 'react'
import { useServices } from '../../components'

/** Lists the PDFs on disk at each render. Call `refreshPdfs` after a change that only the disk has. */
export function useStoredPdfs() {
  const { rulebookFiles } = useServices()
  const [, refreshPdfs] = useReducer((renderCount) => renderCount + 1, 0)
  // Other screens change the files too. This hook renders again when the user returns from one.
  useIsFocused()
  return { storedPdfs: rulebookFiles.listStoredPdfs(), refreshPdfs }
}
