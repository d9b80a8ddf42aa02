import { parseCatalogue } from '../formats'
import { Refusal } from '../season'
import { addRulebook, attachRulebookFile } from './rulebookThunks'
import { selectSettings } from './SettingsSlice'

/** Resolves to `{ items, skippedRows }` without changing the state. */
export const fetchCatalogue =
  (url, signal) =>
  (_, getState, { network }) => {
    const { catalogueFields } = selectSettings(getState())
    const parseBody = (text, finalUrl) => parseCatalogue(text, finalUrl, catalogueFields)
    return network.fetchSource(url, parseBody, signal)
  }

/** Downloads a catalogue item into a new rulebook, or into the rulebook whose file is missing. */
export const downloadRulebook =
  ({ title, discipline, version, url, missingFileRulebookId }, { signal, onProgress }) =>
  async (dispatch, _, { network, rulebookFiles }) => {
    const file = await rulebookFiles.stagePdf((stagingFile) =>
      network.downloadFile(url, stagingFile, { signal, onProgress }),
    )
    // The user can cancel while `stagePdf` validates the PDF.
    if (signal.aborted) {
      rulebookFiles.discardStagedPdf(file)
      throw new Refusal('transferCancelled')
    }
    if (missingFileRulebookId) {
      await dispatch(attachRulebookFile(missingFileRulebookId, file))
    } else {
      const origin = { source: 'Federation', downloadedFrom: { url, version } }
      await dispatch(addRulebook(file, { title, discipline, version, ...origin }))
    }
  }
