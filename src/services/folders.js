function ensured(folder) {
  folder.create({ intermediates: true, idempotent: true })
  return folder
}

/** A folder that lasts, and that stays out of iCloud. */
export async function privateFolder(
  { platform, blobUtil, fileSystem: { Directory, Paths } },
  name,
) {
  const folder = ensured(new Directory(Paths.document, name))
  // The library puts "file://" back in front.
  if (platform === 'ios') await blobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', ''))
  return folder
}

/** A folder that the system may empty while the app is closed. */
export function cacheFolder({ fileSystem: { Directory, Paths } }, name) {
  return ensured(new Directory(Paths.cache, name))
}

export function deleteIfPresent(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete()
}
