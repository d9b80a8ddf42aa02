export function createPrint() {
  return {}
}
