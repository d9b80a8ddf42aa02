// Stand-ins for what only the phone's system can do. Each records what it was asked.

export function createBlobUtil() {
  const excludedPaths = new Set()
  return {
    excludedPaths,
    ios: { excludeFromBackupKey: async (path) => void excludedPaths.add(path) },
  }
}

export function createKeepAwake() {
  const activeTags = new Set()
  return {
    activeTags,
    activateKeepAwakeAsync: async (tag) => void activeTags.add(tag),
    deactivateKeepAwake: async (tag) => void activeTags.delete(tag),
  }
}

export function createLinking() {
  const opened = []
  return {
    opened,
    openURL: async (url) => void opened.push(url),
    openSettings: async () => void opened.push('settings'),
  }
}

export function createSplashScreen() {
  const splashScreen = {
    isShown: false,
    preventAutoHideAsync: async () => (splashScreen.isShown = true),
    hide: () => void (splashScreen.isShown = false),
  }
  return splashScreen
}
