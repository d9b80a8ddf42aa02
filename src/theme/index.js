export { GUTTER, layout, RADIUS, TOUCH_SIZE } from './layout'
export { darkTheme, lightTheme } from './themes'
export { tones } from './tones'
