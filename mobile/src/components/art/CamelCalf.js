import { useTheme } from 'react-native-paper';
import { Circle, Ellipse, G, Path, Svg } from 'react-native-svg';

const BODY = 'M28 140C28 118 34 103 47 103S60 119 66 119S71 100 84 100S98 124 106 124H132L106 172H54Q28 170 28 140Z';
const NECK = 'M106 76C110 94 115 124 106 124L104 172C140 172 154 140 147 84Z';
const HEAD = 'M95 56C95 36 109 24 128 24C146 24 149 39 162 41C196 44 196 91 158 91H134C110 91 95 77 95 56Z';
const MUZZLE = 'M145 67C145 53 152 44 163 45C190 48 190 87 160 87C150 87 145 79 145 67Z';
const TUFT = 'M104 34a9 9 0 0 1 5-16a11 11 0 0 1 20-3a10 10 0 1 1 4 18a10 10 0 0 1-15 2a9 9 0 0 1-14-1Z';
const HORNS = 'M0-3V-9C0-16-8-16-8-12Q-8-9-5-10M0-9C0-16 8-16 8-12Q8-9 5-10M0-3L3 0';

export default function CamelCalf({ width = 160 }) {
  const { colors } = useTheme();
  const { wool, woolShade, cream, ink, blush, berry, wood, sky } = colors.art;
  return (
    <Svg width={width} height={(width * 220) / 200} viewBox="0 0 200 220" aria-hidden>
      <G strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Ellipse cx={84} cy={211} rx={68} ry={7} fill={colors.text} opacity={0.08} />
        <Path d="M62 164L63 205M119 160L123 205" stroke={woolShade} strokeWidth={12} />
        <Path d="M30 138Q17 141 17 156" stroke={woolShade} strokeWidth={5} />
        <Path d="M17 151C25 157 23 166 15 169C10 163 10 156 17 151Z" fill={wood} />
        <Path d="M44 160L40 186L41 205M101 164V205" stroke={wool} strokeWidth={13} />
        {[34, 56.5, 94, 116.5].map((x) => (
          <Path key={x} d={`M${x} 204h12q7 2 7 7q0 2-3 2h-13q-3 0-3-3Z`} fill={wood} />
        ))}
        <Path d={BODY} fill={wool} />
        <Path d={NECK} fill={wool} />
        {[51, 61, 71, 81].map((x) => (
          <Circle key={x} cx={x} cy={163} r={3} fill={cream} />
        ))}
        <Path d="M44 117Q44 112 49 113Q66 119 83 113Q88 112 88 117V151Q88 161 78 161H54Q44 161 44 151Z" fill={berry} />
        {[0, 90, 180, 270].map((turn) => (
          <Path key={turn} d={HORNS} transform={`translate(66 139) rotate(${turn})`} stroke={cream} strokeWidth={2} />
        ))}
        <Path d="M106 76L147 84L148 97Q125 102 108.8 91Z" fill={woolShade} />
        <Path d="M112 106Q130 117 148 111" stroke={berry} strokeWidth={8} />
        <Circle cx={136} cy={121} r={5} fill={sky} />
        <Path d="M104 50C91 55 79 46 77 34C90 29 103 36 104 50Z" fill={woolShade} />
        <Path d="M99 47C92 48 86 44 84 38C91 37 97 41 99 47Z" fill={blush} />
        <Path d={HEAD} fill={wool} />
        <Path d={MUZZLE} fill={cream} />
        <Path d={TUFT} fill={wood} />
        <Path d="M171 56L174 60" stroke={wood} strokeWidth={3.2} />
        <Ellipse cx={121} cy={72} rx={9} ry={6.5} fill={blush} />
        <Ellipse cx={131} cy={55} rx={6.5} ry={7.5} fill={ink} />
        <Circle cx={133} cy={52} r={2.4} fill={cream} />
        <Path d="M126 52L121 49M125 56L120 55M153 70Q161 81 178 75" stroke={ink} strokeWidth={2.2} />
      </G>
    </Svg>
  );
}
