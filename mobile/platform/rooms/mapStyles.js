import { PALETTES } from '../../src/constants/palettes.js';

const { gradient, card, line, muted, primaryTint, greenTint } = PALETTES.dark;

const createColorRule = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });

// Google's place icons would compete with the coloured room pins.
const MUTED_ICONS = { featureType: 'all', elementType: 'labels.icon', stylers: [{ saturation: -100 }] };

// Android ignores an absent style, so the light theme needs its own to replace the dark one.
export const LIGHT_MAP_STYLE = [MUTED_ICONS];

export const DARK_MAP_STYLE = [
  MUTED_ICONS,
  createColorRule('all', 'geometry', card),
  createColorRule('all', 'labels.text.fill', muted),
  createColorRule('all', 'labels.text.stroke', gradient[0]),
  createColorRule('landscape.man_made', 'geometry.stroke', line),
  createColorRule('poi.park', 'geometry', greenTint),
  createColorRule('road', 'geometry', line),
  createColorRule('road.highway', 'geometry', primaryTint),
  createColorRule('water', 'geometry', gradient[1]),
];
