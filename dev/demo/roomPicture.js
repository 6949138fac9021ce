import sharp from 'sharp';

const COLOUR_SCHEMES = [
  { wall: '#FBE3DF', floor: '#E3C6A5', chair: '#8FB4E8', cushion: '#B4CDF2', mat: '#7DBE8C' },
  { wall: '#E3EFE0', floor: '#D9BFA3', chair: '#E58C9A', cushion: '#F2B3BC', mat: '#EBCB80' },
  { wall: '#E6E4F7', floor: '#DCC9B4', chair: '#E9B77F', cushion: '#F3D2AB', mat: '#8FB4E8' },
];

/** Returns a 1200 × 900 JPEG drawing of a mother-and-baby room. `variant` picks the colours and the mirroring. */
export function drawRoomPicture(variant = 0) {
  const { wall, floor, chair, cushion, mat } = COLOUR_SCHEMES[variant % COLOUR_SCHEMES.length];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
      <rect width="400" height="300" fill="${wall}"/>
      <rect y="228" width="400" height="72" fill="${floor}"/>
      <rect y="222" width="400" height="8" fill="#FFF8F0"/>
      <ellipse cx="200" cy="270" rx="120" ry="16" fill="#FFF1DE"/>
      <rect x="58" y="40" width="96" height="76" rx="8" fill="#D5E8FA" stroke="#FFFFFF" stroke-width="6"/>
      <path d="M106 40v76M58 78h96" stroke="#FFFFFF" stroke-width="4"/>
      <path d="M72 232v20M140 232v20" stroke="#A86B3C" stroke-width="7" stroke-linecap="round"/>
      <rect x="64" y="134" width="84" height="90" rx="26" fill="${chair}"/>
      <rect x="48" y="182" width="116" height="56" rx="18" fill="${chair}"/>
      <rect x="70" y="194" width="72" height="24" rx="10" fill="${cushion}"/>
      <path d="M234 166v86M350 166v86M234 228h116" stroke="#A86B3C" stroke-width="7" stroke-linecap="round"/>
      <rect x="226" y="158" width="132" height="34" rx="5" fill="#FFFFFF"/>
      <path d="M254 175h12M318 175h12" stroke="#A86B3C" stroke-width="4" stroke-linecap="round"/>
      <rect x="232" y="144" width="120" height="15" rx="7" fill="${mat}"/>
      <rect x="246" y="204" width="40" height="21" rx="4" fill="${cushion}"/>
      <rect x="296" y="210" width="40" height="15" rx="4" fill="#FFFFFF"/>
      <path d="M292 0v92M258 88V60h68v20" fill="none" stroke="#A86B3C" stroke-width="2"/>
      <circle cx="258" cy="94" r="9" fill="${chair}"/>
      <circle cx="292" cy="100" r="9" fill="#F29AA3"/>
      <circle cx="326" cy="86" r="9" fill="${mat}"/>
    </svg>`;
  return sharp(Buffer.from(svg))
    .flop(variant % 2 === 1)
    .jpeg()
    .toBuffer();
}
