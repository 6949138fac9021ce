import { DISTRICTS } from '@botam/domain';
import { FONT } from '@botam/mobile/src/constants/theme.js';
import { useLocale } from '@botam/mobile/src/hooks/useLocale.js';
import { formatDistance } from '@botam/mobile/src/i18n/roomText.js';
import { useId } from 'react';
import { useTheme } from 'react-native-paper';

const LOCATED_DISTRICTS = DISTRICTS.filter(({ centre }) => centre);
const CITIES = [...new Map(LOCATED_DISTRICTS.map((district) => [district.city.ru, district])).values()];
const DISTRICT_TINTS = ['roseTint', 'greenTint', 'amberTint'];
const DISTRICT_RADIUS_METRES = 3000;
const MAX_METRES_PER_PIXEL_FOR_DISTRICTS = 90;
const MIN_CELL_PX = 40;

/** Draws districts as discs around their centres, a metric grid with a scale bar, and the user's position. */
export default function MapBackdrop({ projection, size, gridOrigin, userPosition }) {
  const locale = useLocale();
  const { colors } = useTheme();
  const patternId = useId();
  const { toPoint, metresPerPixel } = projection;

  const cellMetres = 100 * 2 ** Math.ceil(Math.log2((MIN_CELL_PX * metresPerPixel) / 100));
  const cellPx = cellMetres / metresPerPixel;
  const showsDistricts = metresPerPixel <= MAX_METRES_PER_PIXEL_FOR_DISTRICTS;
  const userPoint = userPosition && toPoint(userPosition);

  return (
    <svg
      {...size}
      aria-hidden
      fontFamily={FONT.bold}
      fontSize={13}
      fill={colors.muted}
      style={{ position: 'absolute' }}
    >
      <rect {...size} fill={colors.background} />
      {LOCATED_DISTRICTS.map(({ id, centre }, index) => {
        const { x, y } = toPoint(centre);
        const fill = colors[DISTRICT_TINTS[index % DISTRICT_TINTS.length]];
        return <circle key={id} cx={x} cy={y} r={DISTRICT_RADIUS_METRES / metresPerPixel} fill={fill} />;
      })}
      <pattern id={patternId} {...toPoint(gridOrigin)} width={cellPx} height={cellPx} patternUnits="userSpaceOnUse">
        <path d={`M0 ${cellPx / 2}H${cellPx}M${cellPx / 2} 0V${cellPx}`} stroke={colors.card} strokeWidth={3} />
      </pattern>
      <rect {...size} fill={`url(#${patternId})`} />
      {(showsDistricts ? LOCATED_DISTRICTS : CITIES).map(({ id, city, name, centre }) => (
        <text key={id} {...toPoint(centre)} textAnchor="middle">
          {(showsDistricts && name ? name : city)[locale.language]}
        </text>
      ))}
      {userPoint && (
        <circle cx={userPoint.x} cy={userPoint.y} r={8} fill={colors.primary} stroke={colors.card} strokeWidth={3} />
      )}
      <path d={`M16 ${size.height - 10}h${cellPx}`} stroke={colors.muted} strokeWidth={2} />
      <text x={16} y={size.height - 16}>
        {formatDistance(cellMetres, locale)}
      </text>
    </svg>
  );
}
