import { StyleSheet } from 'react-native'

export const TOUCH_SIZE = 48
export const GUTTER = 16
export const RADIUS = 12

// Keeps lines readable on a tablet.
const column = { width: '100%', maxWidth: 720, alignSelf: 'center' }

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  inset: { paddingHorizontal: GUTTER },
  flush: { paddingHorizontal: 0 },
  pair: { flexDirection: 'row', gap: 12 },
  stack: { gap: 12 },
  column,
  // The last row can scroll clear of the snackbar.
  scrollContent: { ...column, paddingBottom: 72 },
  figure: { fontWeight: '700', fontVariant: ['tabular-nums'] },
})
