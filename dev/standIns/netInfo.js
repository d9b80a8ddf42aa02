export function createNetInfo() {
  return {}
}
