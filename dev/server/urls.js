export const STAND_IN_PORT = 8787
export const STAND_IN_ORIGIN = `http://127.0.0.1:${STAND_IN_PORT}`

/** The settings that point the app at the stand-in server on `origin`. */
export function buildSourceSettings(origin) {
  return { matchSourceUrl: `${origin}/matches`, rulebookCatalogUrl: `${origin}/catalogue` }
}

export const STAND_IN_SETTINGS = buildSourceSettings(STAND_IN_ORIGIN)
