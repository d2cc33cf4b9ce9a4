import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const ACCENT = '#5A48D6';
const MAP_IMAGE_DENSITY = 72 * 3;
const SHADOW =
  '<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%"><feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-opacity="0.35"/></filter>';

function createSvg(width: number, height: number, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${SHADOW}${content}</svg>`,
  );
}

/** Returns an SVG file as an element that fills the square of side `size` at `x`, `y`. */
function embedSvg(path: string, x: number, y: number, size: number): string {
  const svg = readFileSync(path, 'utf8').replace(/\s(width|height)="24"/g, '');
  return svg.replace('<svg', `<svg x="${x}" y="${y}" width="${size}" height="${size}"`);
}

function drawLogo(size: number, logoFraction: number, background = 'none'): Buffer {
  const margin = (size * (1 - logoFraction)) / 2;
  const logo = embedSvg('assets/logo.svg', margin, margin, size * logoFraction);
  return createSvg(size, size, `<rect width="100%" height="100%" fill="${background}"/>${logo}`);
}

function drawPin(fill: string, iconName: string, iconColor = '#fff'): Buffer {
  const outline = `<path d="M20 45.5C14 38 4 31 4 19a16 16 0 0 1 32 0c0 12-10 19-16 26.5Z" fill="${fill}" stroke="#fff" stroke-width="2" stroke-linejoin="round" filter="url(#shadow)"/>`;
  const icon = embedSvg(require.resolve(`lucide-static/icons/${iconName}.svg`), 10.5, 9.5, 19);
  return createSvg(40, 48, `${outline}<g color="${iconColor}">${icon}</g>`);
}

function drawDisc(centre: number, radius: number, fill: string, stroke: string): string {
  return `<circle cx="${centre}" cy="${centre}" r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="3.5" filter="url(#shadow)"/>`;
}

function drawLabel(fill: string, stroke: string): Buffer {
  const outline = `<rect x="4" y="4" width="44" height="24" rx="12" fill="${fill}" stroke="${stroke}" stroke-width="1.5" filter="url(#shadow)"/>`;
  return createSvg(52, 32, outline);
}

const POSITION_DOT = `<circle cx="36" cy="36" r="19" fill="${ACCENT}" opacity="0.2"/>${drawDisc(36, 9, ACCENT, '#fff')}`;

const APP_IMAGES = {
  icon: drawLogo(1024, 0.68, ACCENT),
  // Android masks an adaptive icon to the middle 61% or more.
  'adaptive-icon': drawLogo(1024, 0.48),
  'splash-icon': drawLogo(512, 0.8),
  'notification-icon': drawLogo(96, 1),
};

const MAP_IMAGES = {
  accident: drawPin('#DC2F3C', 'triangle-alert'),
  jam: drawPin('#F79A12', 'car-front', '#1B1A25'),
  closure: drawPin('#4C505B', 'construction'),
  destination: drawPin(ACCENT, 'circle-dot'),
  result: createSvg(28, 28, `${drawDisc(14, 9, ACCENT, '#fff')}<circle cx="14" cy="14" r="2.5" fill="#fff"/>`),
  origin: createSvg(24, 24, drawDisc(12, 6.5, '#fff', ACCENT)),
  stop: createSvg(34, 34, `${drawDisc(17, 11, '#fff', '#fff')}<circle cx="17" cy="17" r="11" fill="${ACCENT}"/>`),
  label: drawLabel('#fff', ACCENT),
  'label-selected': drawLabel(ACCENT, '#fff'),
  position: createSvg(72, 72, POSITION_DOT),
  heading: createSvg(
    72,
    72,
    `<path d="M36 36 19 7a34 34 0 0 1 34 0Z" fill="${ACCENT}" opacity="0.35"/>${POSITION_DOT}`,
  ),
  arrow: createSvg(
    56,
    56,
    `${drawDisc(28, 22, '#fff', '#fff')}<path d="M28 14 39 39 28 33 17 39Z" fill="${ACCENT}" stroke="${ACCENT}" stroke-width="3" stroke-linejoin="round"/>`,
  ),
};

for (const [name, svg] of Object.entries(APP_IMAGES)) void sharp(svg).toFile(`assets/${name}.png`);
for (const [name, svg] of Object.entries(MAP_IMAGES)) {
  void sharp(svg, { density: MAP_IMAGE_DENSITY }).toFile(`assets/map/${name}.png`);
}
