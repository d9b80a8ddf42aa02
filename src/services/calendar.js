export function createCalendar() {
  return {}
}
