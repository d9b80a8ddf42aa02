export function createNetwork() {
  return {}
}
