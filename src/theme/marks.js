import { tones } from './tones'

const STATUS_MARKS = {
  Marker: ['bookmark-outline', tones.neutral],
  Pending: ['timer-sand', tones.amber],
  Fix: ['calendar-check', tones.primary],
  Active: ['play', tones.orange],
  Completed: ['flag-checkered', tones.accent],
}

const ROLE_MARKS = {
  RO: ['timer-outline', tones.primary],
  Shooter: ['target', tones.orange],
  Both: ['swap-horizontal', tones.teal],
  None: ['minus', tones.neutral],
}

/** The one icon and colour of each status and each day role. */
export function buildMarks(colorsOf) {
  const build = (marks) =>
    Object.fromEntries(
      Object.entries(marks).map(([name, [icon, tone]]) => [name, { icon, ...colorsOf(tone) }]),
    )
  return { statusMarks: build(STATUS_MARKS), roleMarks: build(ROLE_MARKS) }
}
