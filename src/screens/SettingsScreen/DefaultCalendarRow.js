export const DefaultCalendarRow = () => null
