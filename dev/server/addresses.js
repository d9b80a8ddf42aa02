export const standInAddresses = {}
