export const DataRows = () => null
