import { checkRow, Refusal, rulebookSchema } from '../season'
import { rulebookDeleted } from './actions'
import { rulebookAdded, rulebookChanged } from './RulebooksSlice'

/** Adds the row for `storedPdf`, which is `{ id, sizeBytes }`. Returns the id. */
export const registerRulebook =
  (storedPdf, details) =>
  (dispatch, _, { now }) => {
    const { value: rulebook, problems } = checkRow(rulebookSchema, {
      source: 'User',
      ...details,
      ...storedPdf,
      fileUri: `${storedPdf.id}.pdf`,
      addedAt: now().toISOString(),
    })
    if (problems) throw new Refusal('invalid', { problems })
    dispatch(rulebookAdded(rulebook))
    return rulebook.id
  }

/** Stores the staged `file` as a new rulebook. Resolves to its id. */
export const addRulebook =
  (file, details) =>
  async (dispatch, _, { newId, rulebookFiles }) => {
    const storedPdf = await rulebookFiles.storePdf(file, newId())
    try {
      return dispatch(registerRulebook(storedPdf, details))
    } catch (error) {
      await rulebookFiles.deletePdf(storedPdf.id)
      throw error
    }
  }

/** Stores the staged `file` for the rulebook `id`, which keeps its links, stars and last page. */
export const attachRulebookFile =
  (id, file) =>
  async (dispatch, _, { rulebookFiles }) => {
    const { sizeBytes } = await rulebookFiles.storePdf(file, id)
    dispatch(rulebookChanged({ id, changes: { sizeBytes } }))
  }

export const deleteRulebook =
  (id) =>
  async (dispatch, _, { rulebookFiles }) => {
    await rulebookFiles.deletePdf(id)
    dispatch(rulebookDeleted(id))
  }
