export const CalendarRow = () => null
