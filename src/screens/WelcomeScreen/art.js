import { Circle, G, Path, Rect } from 'react-native-svg'
import { tones } from '../../theme'

const { primary, accent, amber, orange, neutral } = tones
const paper = neutral(100)
const pen = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' }

const MARKED_DAYS = { 3: primary(), 4: primary(), 9: amber(52), 13: orange(52), 14: orange(52) }

export const CalendarArt = () => (
  <G>
    <Rect x={50} y={62} width={136} height={116} rx={12} fill={paper} />
    <Path d="M62 62h112a12 12 0 0 1 12 12v18H50V74a12 12 0 0 1 12-12z" fill={primary(48)} />
    <Path d="M82 54v18M154 54v18" stroke={primary(72)} strokeWidth={8} {...pen} />
    {Array.from({ length: 15 }, (_, day) => (
      <Rect
        key={day}
        x={62 + (day % 5) * 24}
        y={103 + Math.floor(day / 5) * 24}
        width={16}
        height={16}
        rx={4}
        fill={MARKED_DAYS[day] ?? primary(90)}
      />
    ))}
    <Circle cx={62} cy={174} r={24} fill={accent(33)} />
    <Path d="m51 174 8 8 14-16" stroke={paper} strokeWidth={6} {...pen} />
  </G>
)

export const RangeArt = () => (
  <G>
    <Path d="M76 150v44M104 150v44" stroke={neutral(62)} strokeWidth={5} {...pen} />
    <Path d="M74 44h32l30 38v38l-30 38H74l-30-38V82z" fill={amber(72)} />
    <Path d="M79 56h22l19 28v32l-19 26H79l-19-26V84z" fill={amber(60)} />
    <Path d="M85 66h10l9 20v22l-9 14H85l-9-14V86z" fill={amber(46)} />
    <Circle cx={86} cy={88} r={3} fill={neutral(20)} />
    <Circle cx={94} cy={101} r={3} fill={neutral(20)} />
    <Rect x={122} y={92} width={78} height={98} rx={8} fill={paper} />
    <Path
      d="M135 108h34M135 121h52M135 160h52M135 173h30"
      stroke={primary(86)}
      strokeWidth={5}
      {...pen}
    />
    <Circle cx={166} cy={142} r={22} fill={paper} />
    <Path d="M156 142h20" stroke={amber(56)} strokeWidth={10} {...pen} />
    <Circle cx={166} cy={142} r={22} stroke={accent(33)} strokeWidth={6} {...pen} />
    <Path d="m183 159 20 20" stroke={accent(33)} strokeWidth={9} {...pen} />
  </G>
)

export const PhoneArt = () => (
  <G>
    <Rect x={70} y={38} width={92} height={164} rx={16} fill={primary(48)} />
    <Rect x={77} y={48} width={78} height={144} rx={9} fill={paper} />
    {[22, 46, 34].map((height, bar) => (
      <Rect
        key={height}
        x={89 + bar * 20}
        y={110 - height}
        width={14}
        height={height}
        rx={3}
        fill={accent(33)}
      />
    ))}
    <Path d="M91 128h48M91 143h34M91 158h28" stroke={primary(86)} strokeWidth={6} {...pen} />
    <Path d="M150 146v-12a15 15 0 0 1 30 0v12" stroke={neutral(66)} strokeWidth={7} {...pen} />
    <Rect x={137} y={143} width={56} height={46} rx={9} fill={amber(54)} />
    <Path d="M165 160v12" stroke={neutral(20)} strokeWidth={8} {...pen} />
  </G>
)
