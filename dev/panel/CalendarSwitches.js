export const CalendarSwitches = () => null
