import { useTheme } from 'react-native-paper';
import { Circle, G, Path, Svg } from 'react-native-svg';

const HORN = 'M0 30C0 14 7 6 17 6C31 6 32 25 20 25C12 25 12 15 19 15';
const SHOOT = 'M0 30Q4 33 22 33C40 33 38 14 50 14C60 14 60 27 52 27C48 27 47 22 51 21';

export default function Ornament({ width = 160 }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={(width * 40) / 240} viewBox="-120 0 240 40" aria-hidden>
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d={SHOOT} stroke={colors.art.woolShade} strokeWidth={3} />
          <Path d={HORN} stroke={colors.rose} strokeWidth={3.6} />
          <Path d="M66 21L71 16L76 21L71 26Z" fill={colors.rose} />
          <Path d="M83 21H108" stroke={colors.art.woolShade} strokeWidth={2.4} />
          <Circle cx={115} cy={21} r={2} fill={colors.art.woolShade} />
        </G>
      ))}
    </Svg>
  );
}
