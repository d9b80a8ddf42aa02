import Color from 'color'

const keyColors = {
  primary: '#24498C',
  accent: '#0E7A62',
  neutral: '#51607E',
  error: '#B3261E',
  amber: '#855A00',
  orange: '#AD4200',
  teal: '#0A6A85',
}

const toneOf = (key) => (lightness) => (lightness ? Color(key).lightness(lightness).hex() : key)

/** `tones.primary(90)` is the primary colour at 90% lightness, `tones.primary()` the key itself. */
export const tones = Object.fromEntries(
  Object.entries(keyColors).map(([name, key]) => [name, toneOf(key)]),
)

export const translucent = (color, alpha) => Color(color).alpha(alpha).string()

export const blend = (color, other, share) => Color(color).mix(Color(other), share).hex()
