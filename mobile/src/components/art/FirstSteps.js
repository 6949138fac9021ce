import { useTheme } from 'react-native-paper';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';

const BOOTIE = 'M10 36H48V66C52 76 84 72 84 98V104H8Q5 84 10 66Z';
const HORNS = 'M58 97v-4c0-8-11-8-11-2c0 4 5 4 5 1m6 1c0-8 11-8 11-2c0 4-5 4-5 1';
const CORDS = ['M49 56Q26 64 0 60', 'M0 60C10 72 6 82 22 90', 'M0 60C6 36 32 38 27 51C24 58 10 60 0 60'];

export default function FirstSteps({ width = 160 }) {
  const { colors } = useTheme();
  const { wool, woolShade, cream, ink, blush, berry, sky, leaf } = colors.art;
  return (
    <Svg width={width} height={(width * 124) / 200} viewBox="-100 0 200 124" aria-hidden>
      <Ellipse cx={0} cy={113} rx={94} ry={7} fill={colors.text} opacity={0.08} />
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`} strokeLinejoin="round" fill="none">
          <Path d={BOOTIE} fill={blush} />
          <Path d="M34 104C34 86 42 76 56 72C70 76 84 80 84 98V104Z" fill={berry} />
          <Path d={HORNS} stroke={cream} strokeWidth={2.2} strokeLinecap="round" />
          <Rect x={5} y={20} width={48} height={19} rx={9} fill={wool} />
          <Path d="M17 26v7M25 26v7M33 26v7M41 26v7" stroke={cream} strokeWidth={2.4} strokeLinecap="round" />
          <Rect x={5} y={102} width={82} height={10} rx={5} fill={woolShade} />
          {CORDS.map((cord) => (
            <G key={cord}>
              <Path d={cord} stroke={ink} strokeWidth={5.5} strokeLinecap="round" />
              <Path d={cord} stroke={cream} strokeWidth={3.6} strokeDasharray="4.5 4.5" />
            </G>
          ))}
          <Path d="M76 32q1 8 9 9q-8 1-9 9q-1-8-9-9q8-1 9-9Z" fill={side > 0 ? sky : leaf} />
          <Circle cx={66} cy={16} r={3} fill={side > 0 ? leaf : sky} />
        </G>
      ))}
      <Circle cx={0} cy={60} r={4.5} fill={cream} stroke={ink} strokeWidth={1.5} />
    </Svg>
  );
}
