import { checkRow, Refusal, rulebookSchema } from '../season'
import { rulebookDeleted } from './actions'
import { rulebookAdded, rulebookChanged } from './RulebooksSlice'

/** Enters a PDF that is already stored, given as `{ id, sizeBytes }`. Returns the id. */
export const enterRulebook =
  (stored, details) =>
  (dispatch, _, { now }) => {
    const { value: rulebook, problems } = checkRow(rulebookSchema, {
      source: 'User',
      ...details,
      ...stored,
      fileUri: `${stored.id}.pdf`,
      addedAt: now().toISOString(),
    })
    if (problems) throw new Refusal('invalid', { problems })
    dispatch(rulebookAdded(rulebook))
    return rulebook.id
  }

/** Stores a staged file as a new rulebook. Resolves to its id. */
export const addRulebook =
  (file, details) =>
  async (dispatch, _, { newId, rulebookFiles }) => {
    const stored = await rulebookFiles.store(file, newId())
    try {
      return dispatch(enterRulebook(stored, details))
    } catch (error) {
      await rulebookFiles.remove(stored.id)
      throw error
    }
  }

/** Gives an entry a staged file. Its links, stars and last page stay. */
export const attachRulebookFile =
  (id, file) =>
  async (dispatch, _, { rulebookFiles }) => {
    const { sizeBytes } = await rulebookFiles.store(file, id)
    dispatch(rulebookChanged({ id, changes: { sizeBytes } }))
  }

export const deleteRulebook =
  (id) =>
  async (dispatch, _, { rulebookFiles }) => {
    await rulebookFiles.remove(id)
    dispatch(rulebookDeleted(id))
  }
