export const MonthView = () => null
