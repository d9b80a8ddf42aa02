export function createReports() {
  return {}
}
