export async function createCalendar() {
  return {}
}
