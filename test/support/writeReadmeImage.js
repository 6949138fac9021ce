import sharp from 'sharp';

const VIEW = { width: 390, height: 844 };
const GAP = 12;

// A screenshot holds the light view at index 0 and the dark view at index 1.
const SOURCES = [
  { name: 'today-pregnant.ru', viewIndex: 0 },
  { name: 'guide.kk', viewIndex: 1 },
  { name: 'payments-result.ru', viewIndex: 0 },
  { name: 'nearby-list.kk', viewIndex: 1 },
  { name: 'club-feed.ru', viewIndex: 0 },
];

const getLeft = (index) => index * (VIEW.width + GAP);

const layers = await Promise.all(
  SOURCES.map(async ({ name, viewIndex }, index) => {
    const view = sharp(`screenshots/${name}.png`).extract({ ...VIEW, left: getLeft(viewIndex), top: 0 });
    return { input: await view.toBuffer(), left: getLeft(index), top: 0 };
  }),
);

const canvas = { width: getLeft(SOURCES.length) - GAP, height: VIEW.height, channels: 4, background: 'transparent' };
await sharp({ create: canvas }).composite(layers).webp({ quality: 90 }).toFile('docs/screens.webp');
