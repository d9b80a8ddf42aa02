export const NetworkSwitches = () => null
