export function createBackups() {
  return {}
}
