export const createCodedError = (code, message) => Object.assign(new Error(message), { code })

/** Copies `value` as the native bridge does, with dates as ISO strings. */
export const serializeValue = (value) =>
  value === undefined ? undefined : JSON.parse(JSON.stringify(value))

export const omitNullFields = (record) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null))
