/** Maps the app's colour tokens to a Material UI palette. Each `main` has a contrast of at least 5:1 on its `tint`. */
function createPalette(mode, { gradient, card, line, outline, text, muted, onPrimary, primary, rose, green, amber }) {
  const createColor = ([main, tint]) => ({ main, tint, contrastText: onPrimary });

  return {
    mode,
    primary: createColor(primary),
    secondary: createColor(rose),
    error: createColor(rose),
    warning: createColor(amber),
    success: createColor(green),
    info: createColor(primary),
    neutral: createColor([muted, line]),
    text: { primary: text, secondary: muted },
    background: { default: gradient[1], paper: card, gradient: `linear-gradient(150deg, ${gradient.join(', ')})` },
    action: { active: muted, hoverOpacity: 0.04, selectedOpacity: 0.06 },
    divider: line,
    outline,
  };
}

export const lightPalette = createPalette('light', {
  gradient: ['#FFD9DF', '#EAE7FB', '#D6F5DA'],
  card: '#FFFFFF',
  line: '#E4E9F2',
  outline: '#8590AB',
  text: '#2E3A59',
  muted: '#525D7B',
  onPrimary: '#FFFFFF',
  primary: ['#215CAB', '#E4EEFB'],
  rose: ['#AB2F4C', '#FFECEF'],
  green: ['#216B3A', '#E2F5E6'],
  amber: ['#855200', '#FFF1D6'],
});

export const darkPalette = createPalette('dark', {
  gradient: ['#271A19', '#211A1C', '#1D1D16'],
  card: '#33271F',
  line: '#4A3C32',
  outline: '#8C7868',
  text: '#F6E9DD',
  muted: '#C9B5A5',
  onPrimary: '#271A19',
  primary: ['#F2B880', '#4A3523'],
  rose: ['#F5A3A8', '#4B2D2D'],
  green: ['#A9D4A0', '#323D28'],
  amber: ['#EBCB80', '#463A1E'],
});
