export { createServices } from './createServices'
