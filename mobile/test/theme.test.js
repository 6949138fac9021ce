import { PALETTES } from '../src/constants/palettes.js';

const TEXT_TONES = ['text', 'muted', 'primary', 'rose', 'green', 'amber'];

/** The relative luminance of a '#RRGGBB' colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (name, palette) => {
  test.each(TEXT_TONES)('gives %s text a contrast of at least 4.5 on every background', (tone) => {
    const backgrounds = [...palette.gradient, palette.card, palette[`${tone}Tint`] ?? palette.card];
    const ratios = backgrounds.map((background) => getContrastRatio(palette[tone], background));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['onToast', 'toastAction'])('gives %s a contrast of at least 4.5 on the toast', (tone) => {
    expect(getContrastRatio(palette[tone], palette.toast)).toBeGreaterThanOrEqual(4.5);
  });
});
