export const OfficerRows = () => null
