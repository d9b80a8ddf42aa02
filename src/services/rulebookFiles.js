export function createRulebookFiles() {
  return {}
}
