import { useTheme } from 'react-native-paper';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';

const ARCHES = 'M22 136V56C22 20 56 20 56 56V136M144 136V56C144 20 178 20 178 56V136';
const ROCKERS = 'M10 132Q39 153 68 132M132 132Q161 153 190 132';
const DRAPE = 'M122 24Q142 20 162 24C180 32 186 64 187 102Q176 110 164 103C158 72 128 62 122 24Z';
const HORNS = 'v-4c0-8-11-8-11-2c0 4 5 4 5 1m6 1c0-8 11-8 11-2c0 4-5 4-5 1';

export default function Cradle({ width = 160 }) {
  const { colors } = useTheme();
  const { wool, woolShade, cream, ink, blush, berry, wood, sky, leaf } = colors.art;
  return (
    <Svg width={width} height={(width * 144) / 200} viewBox="0 12 200 144" aria-hidden>
      <G strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Ellipse cx={100} cy={147} rx={92} ry={7} fill={colors.text} opacity={0.08} />
        <Path d={ARCHES} stroke={woolShade} strokeWidth={7} />
        <Path d={ROCKERS} stroke={wood} strokeWidth={8} />
        <Path d="M28 28H172" stroke={wood} strokeWidth={7} />
        <Circle cx={25} cy={28} r={6} fill={berry} />
        <Circle cx={175} cy={28} r={6} fill={berry} />
        <Path d="M96 32V42" stroke={woolShade} strokeWidth={2} />
        <Path d="M88 43H104L96 54Z" fill={leaf} stroke={leaf} strokeWidth={4} />
        <Circle cx={96} cy={47} r={2} fill={cream} />
        <Circle cx={56} cy={84} r={20} fill={cream} />
        <Circle cx={58} cy={84} r={15} fill={wool} />
        <Circle cx={49} cy={89} r={3} fill={blush} />
        <Circle cx={67} cy={86} r={3} fill={blush} />
        <Path d="M49 83q3 3 6-1M60 81q3 3 6-1M56 90q3 2 5-1" stroke={ink} strokeWidth={1.6} />
        <Path d="M68 104C76 94 72 74 92 74H140C158 74 168 86 168 104Z" fill={blush} />
        <Path d="M102 77V104M130 77V104" stroke={berry} strokeWidth={8} />
        <Rect x={16} y={101} width={168} height={25} rx={8} fill={wood} />
        {[44, 81, 119, 156].map((x) => (
          <Path key={x} d={`M${x} 120${HORNS}`} stroke={cream} strokeWidth={2.2} />
        ))}
        <Path d={DRAPE} fill={sky} />
        <Path d="M140 32C148 54 168 66 173 96" stroke={cream} strokeWidth={2.5} strokeDasharray="0.1 7" />
      </G>
    </Svg>
  );
}
