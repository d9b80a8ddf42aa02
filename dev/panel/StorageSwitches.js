export const StorageSwitches = () => null
