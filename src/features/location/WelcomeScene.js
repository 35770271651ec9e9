import Svg, { Circle, ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg';
import { colours, fonts } from '../../config/theme';

const STREETS =
  'M-10 232 C60 236 96 224 122 190 S176 128 236 128 S310 112 340 84 M-10 104 C70 96 130 70 176 -10 ' +
  'M70 -10 C78 80 92 150 122 190 S170 260 176 310 M250 -10 C240 70 228 180 262 310 M150 232 C210 214 270 204 330 210';
const TRAVELLED = 'M-10 232 C60 236 96 224 122 190';
const AHEAD = 'M122 190 C148 156 176 128 236 128 S310 112 340 84';
const WHITE = colours.surface;

// A bus on its way to the rider's stop, drawn as the tracking screen draws it.
export function WelcomeScene() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 300">
      <Defs>
        <ClipPath id="scene">
          <Rect width={320} height={300} rx={32} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#scene)" fill="none" strokeLinecap="round">
        <Rect width={320} height={300} fill="#EEF1F4" />
        <Path
          d="M-10 122 C24 120 50 116 66 112 C72 146 84 172 96 190 C76 212 40 218 -10 214Z"
          fill="#DCEBDA"
        />
        <Path d="M186 320 C196 262 250 246 340 256" stroke="#CFE2EF" strokeWidth={26} />
        <Path d={STREETS} stroke={WHITE} strokeWidth={14} />
        <Path d={TRAVELLED} stroke={colours.action} strokeOpacity={0.28} strokeWidth={6} />
        <Path d={AHEAD} stroke={colours.action} strokeWidth={6} />
      </G>
      <Circle cx={178} cy={139} r={5} fill={WHITE} stroke={colours.action} strokeWidth={3} />

      <Circle cx={272} cy={168} r={22} fill={colours.action} fillOpacity={0.16} />
      <Circle cx={272} cy={168} r={8} fill={colours.action} stroke={WHITE} strokeWidth={3} />

      <Circle
        cx={236}
        cy={128}
        r={11}
        fill={colours.selectedStop}
        stroke={WHITE}
        strokeWidth={3.5}
      />
      <Circle cx={236} cy={128} r={4} fill={WHITE} />
      <Rect x={180} y={58} width={112} height={44} rx={22} fill={colours.live} />
      <Path d="M227 101 h18 l-9 10Z" fill={colours.live} />
      <Text x={236} y={88} fill={WHITE} fontFamily={fonts.bold} fontSize={24} textAnchor="middle">
        2 min
      </Text>

      <G transform="translate(122 190)">
        <Circle r={38} fill={colours.action} fillOpacity={0.14} />
        <Path
          d="M0 -44 L13 -24 H-13Z"
          transform="rotate(40)"
          fill={colours.ink}
          stroke={WHITE}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle r={26} fill={colours.ink} stroke={WHITE} strokeWidth={3.5} />
        <Text y={7.5} fill={WHITE} fontFamily={fonts.bold} fontSize={22} textAnchor="middle">
          36
        </Text>
      </G>
    </Svg>
  );
}
