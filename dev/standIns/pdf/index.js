export function createPdfComponent() {
  return () => null
}
