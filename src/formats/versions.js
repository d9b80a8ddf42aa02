import { settingsSchema } from '../season'
import { MIGRATIONS } from './migrations'
import { perTable, ROW_SCHEMAS } from './tables'

/** The version that both the stored state and a backup carry. */
export const DATA_VERSION = MIGRATIONS.length + 1

export const isDataVersion = (version) => Number.isInteger(version) && version >= 1

export function migrateTables(tables, version) {
  return MIGRATIONS.slice(version - 1).reduce((older, migrate) => migrate(older), tables)
}

const filledIn = (schema, row) => schema.validate(row, { convert: false, abortEarly: false }).value

/** Gives absent optional fields their defaults, without the cost of validating every row. */
export function withDefaults(tables) {
  return {
    settings: filledIn(settingsSchema, tables.settings),
    ...perTable((name) => {
      const defaults = filledIn(ROW_SCHEMAS[name], {})
      const fields = Object.keys(defaults)
      return tables[name].map((row) =>
        fields.every((field) => field in row) ? row : { ...defaults, ...row },
      )
    }),
  }
}
