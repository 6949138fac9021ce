import { useTheme } from 'react-native-paper';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

const GROUND = 'M6 134C20 108 50 106 84 116C130 100 176 106 194 134C198 152 2 152 6 134Z';
const CLOUD = 'M24 52a9 9 0 0 1 1-18a14 14 0 0 1 26-4a11 11 0 0 1 5 22Z';
const HORNS = 'v-5c0-8-11-8-11-2c0 4 5 4 5 1m6 1c0-8 11-8 11-2c0 4-5 4-5 1';
const STAR = 'q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5Z';

export default function Steppe({ width = 160 }) {
  const { colors } = useTheme();
  const { wool, woolShade, cream, berry, wood, sky, leaf } = colors.art;
  return (
    <Svg width={width} height={(width * 152) / 200} viewBox="0 0 200 152" aria-hidden>
      <G strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M158 10a19 19 0 1 0 21 26a16 16 0 0 1-21-26Z" fill={wool} />
        <Path d={`M118 14${STAR}M180 60${STAR}M22 70${STAR}`} fill={wool} />
        <Circle cx={82} cy={18} r={2} fill={sky} />
        <Path d={CLOUD} fill={sky} />
        <Path d={GROUND} fill={leaf} opacity={0.6} />
        <Path d="M87 56C90 42 110 42 113 56M96 55Q96 49 100 46Q104 49 104 55" stroke={wood} strokeWidth={3} />
        <Path d="M47 92H153V128Q100 138 47 128Z" fill={cream} stroke={wool} strokeWidth={2} />
        <Path d="M45 92C50 72 70 62 86 55H114C130 62 150 72 155 92Z" fill={cream} stroke={wool} strokeWidth={2} />
        <Path d="M88 56Q104 68 128 90M112 56Q96 68 72 90" stroke={wool} strokeWidth={2} />
        <Path d="M86 55H114" stroke={wood} strokeWidth={4} />
        <Rect x={42} y={86} width={116} height={11} rx={5.5} fill={berry} />
        <Path d="M50 91.5H151" stroke={cream} strokeWidth={3.5} strokeDasharray="0.1 9.9" />
        <Path d={`M67 120${HORNS}M133 120${HORNS}`} stroke={berry} strokeWidth={2.2} />
        <Rect x={87} y={101} width={26} height={33} rx={3} fill={wood} />
        <Path d="M92 106h6v23h-6ZM102 106h6v23h-6Z" fill={woolShade} />
        <Path d="M27 132l-4-6m4 6v-9m0 9l4-6M173 133l-4-6m4 6v-9m0 9l4-6" stroke={colors.green} strokeWidth={2} />
      </G>
    </Svg>
  );
}
