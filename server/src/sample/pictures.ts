import sharp from 'sharp';

const PALETTES = [
  { sky: '#bfe0f7', wall: '#ead7b7', accent: '#2f6f8f' },
  { sky: '#fde3c4', wall: '#f6f1e7', accent: '#b5603a' },
  { sky: '#cfeee9', wall: '#dcc4a0', accent: '#2e7d66' },
  { sky: '#e3dcf7', wall: '#f3e2d8', accent: '#7a5596' },
] as const;

type Palette = (typeof PALETTES)[number];

function box(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="${fill}"/>`;
}

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function palm(x: number): string {
  const frond = (turn: number): string =>
    `<path d="M0 0q34-26 66 6q-34-10-66-6" fill="#3f8452" transform="rotate(${turn * -38 + 15})"/>`;
  return `${box(x - 4, 250, 8, 135, '#8a6a45')}<g transform="translate(${x} 250)">${repeat(7, frond)}</g>`;
}

function frontage({ sky, wall, accent }: Palette, floors: number): string {
  const top = 320 - floors * 52;
  const pane = (index: number): string =>
    box(172 + (index % 7) * 56, top + 18 + Math.floor(index / 7) * 52, 38, 30, accent);
  return [
    box(-5, -5, 730, 460, sky),
    '<circle cx="630" cy="90" r="38" fill="#fff8dc"/>',
    box(-5, 375, 730, 80, '#d9c9a8'),
    box(150, top, 418, 380 - top, wall),
    box(140, top - 12, 438, 14, '#a8916d'),
    repeat(floors * 7, pane),
    box(330, 330, 58, 50, '#4a4038'),
    box(312, 322, 94, 9, accent),
    palm(80),
    palm(640),
  ].join('');
}

function bedroom({ sky, wall, accent }: Palette): string {
  const berth = (x: number, y: number): string =>
    box(x, y, 220, 10, '#55606e') +
    box(x + 10, y - 24, 200, 24, accent) +
    box(x + 14, y - 36, 52, 18, '#fff');
  const bunk = (x: number): string =>
    box(x, 140, 9, 260, '#55606e') +
    box(x + 211, 140, 9, 260, '#55606e') +
    berth(x, 220) +
    berth(x, 350);
  return [
    box(-5, -5, 730, 460, wall),
    box(-5, 380, 730, 75, '#b9aa94'),
    box(295, 110, 130, 130, '#fff'),
    box(303, 118, 114, 114, sky),
    box(305, 45, 110, 34, '#fff'),
    box(315, 315, 90, 80, '#8a6a45'),
    bunk(40),
    bunk(460),
  ].join('');
}

/** A drawn frontage and a bedroom, as JPEG, that differ with the variant. */
export function drawProperty(variant: number): Promise<Buffer[]> {
  const palette = PALETTES[variant % PALETTES.length] as Palette;
  const pictures = [frontage(palette, 2 + (variant % 3)), bedroom(palette)].map((shapes) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="450">${shapes}</svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
  });
  return Promise.all(pictures);
}
