export function createBookReader() {
  return {}
}
