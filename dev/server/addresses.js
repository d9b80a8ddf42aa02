export { STAND_IN_SETTINGS as standInAddresses } from './urls'
