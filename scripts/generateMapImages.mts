// Writes assets/map: a white PNG per icon, the marker bodies, and the module that lists them.
import { CATEGORIES } from '@okolo/map-core/categories';
import {
  ARROW_IMAGE_SIZE,
  BADGE,
  DISC,
  DROP,
  ICON_IMAGE_PIXELS,
  INTERFACE_ICONS,
  MARKER_BLUE,
  MARKER_COLORS,
  MARKER_IMAGE_SCALE,
  MARKER_WHITE,
  ORIGIN_IMAGE_SIZE,
  PILL_FILLS,
  PUCK_IMAGE_SIZE,
} from '@okolo/map-core/style';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const OUTPUT_DIRECTORY = 'assets/map/generated';
const ICON_DIRECTORIES: Record<string, string> = {
  maki: 'node_modules/@mapbox/maki/icons',
  temaki: 'node_modules/@rapideditor/temaki/icons',
  ionicons: 'node_modules/ionicons/dist/svg',
};
const ONE_WAY_COLOR = '#9A9A9F';
const SHADOW = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
  <feDropShadow dy="0.8" stdDeviation="1.2" flood-color="#10131A" flood-opacity="0.32"/></filter>`;
const BACKING = `fill="${MARKER_WHITE}" filter="url(#shadow)"`;

async function renderIcon(iconName: string): Promise<Sharp> {
  const [iconSet, fileName] = iconName.split('/');
  const svg = await readFile(
    path.join(ICON_DIRECTORIES[iconSet], `${fileName}.svg`),
  );
  const blackIcon = await sharp(svg, { density: 600 })
    .resize(ICON_IMAGE_PIXELS, ICON_IMAGE_PIXELS, {
      fit: 'contain',
      background: 'transparent',
    })
    .toBuffer();
  return sharp(blackIcon).linear([0, 0, 0, 1], [255, 255, 255, 0]);
}

/** `body` is SVG content in points, with its origin at the centre of the image. */
function renderShape(width: number, height: number, body: string): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-width / 2} ${-height / 2} ${width} ${height}"
      width="${width * MARKER_IMAGE_SCALE}" height="${height * MARKER_IMAGE_SCALE}">${SHADOW}${body}</svg>`),
  );
}

function renderDisc(
  imageSize: number,
  diameter: number,
  ringWidth: number,
  fill: string,
): Sharp {
  return renderShape(
    imageSize,
    imageSize,
    `<circle r="${diameter / 2}" ${BACKING}/><circle r="${diameter / 2 - ringWidth}" fill="${fill}"/>`,
  );
}

function renderDrop(fill: string): Sharp {
  const radius = DROP.headDiameter / 2;
  const tipY = DROP.imageHeight / 2 - DROP.tipInset;
  const headY = tipY - DROP.headElevation;
  return renderShape(
    DROP.imageWidth,
    DROP.imageHeight,
    `<g ${BACKING}><circle cy="${headY}" r="${radius}"/><circle cy="${tipY}" r="3.8"/>
      <path d="M-9 ${headY + radius - 3}Q-3 ${headY + radius} 0 ${tipY - 5}Q3 ${headY + radius} 9 ${headY + radius - 3}Z"/></g>
    <circle cy="${headY}" r="${radius - 2.5}" fill="${fill}"/><circle cy="${tipY}" r="2.4" fill="${fill}"/>`,
  );
}

function renderPill(fill: string): Sharp {
  return renderShape(
    72,
    32,
    `<rect x="-33" y="-13" width="66" height="26" rx="11" ${BACKING}/>
    <rect x="-31.5" y="-11.5" width="63" height="23" rx="9.5" fill="${fill}"/>`,
  );
}

const images = new Map<string, Sharp>();
const iconNames = [
  ...Object.values(CATEGORIES).map(({ icon }) => icon),
  ...INTERFACE_ICONS,
];
for (const iconName of iconNames.sort()) {
  images.set(iconName, await renderIcon(iconName));
}
for (const [name, { fill }] of Object.entries(MARKER_COLORS)) {
  images.set(
    `disc-${name}`,
    renderDisc(DISC.imageSize, DISC.diameter, 2, fill),
  );
  images.set(`drop-${name}`, renderDrop(fill));
}
for (const [name, fill] of Object.entries(PILL_FILLS)) {
  images.set(`pill-${name}`, renderPill(fill));
}
images.set('puck', renderDisc(PUCK_IMAGE_SIZE, 22, 3.2, MARKER_BLUE));
images.set(
  'origin',
  renderShape(
    ORIGIN_IMAGE_SIZE,
    ORIGIN_IMAGE_SIZE,
    `<circle r="9" ${BACKING}/><circle r="5.5" fill="none" stroke="${MARKER_COLORS.navy.fill}" stroke-width="3.5"/>`,
  ),
);
images.set(
  'badge',
  renderShape(
    BADGE.imageSize,
    BADGE.imageSize,
    `<circle r="8" fill="${MARKER_COLORS.navy.fill}" stroke="${MARKER_WHITE}" stroke-width="1.4"/>`,
  ),
);
images.set(
  'arrow',
  renderShape(
    ARROW_IMAGE_SIZE,
    ARROW_IMAGE_SIZE,
    `<circle r="24" ${BACKING}/><path d="M0-15 9.5 12 0 7-9.5 12Z" fill="${MARKER_BLUE}" stroke="${MARKER_BLUE}" stroke-width="3" stroke-linejoin="round"/>`,
  ),
);
images.set(
  'one-way',
  renderShape(
    14,
    8,
    `<path d="M-6 0H5M2-3 5.5 0 2 3" fill="none" stroke="${ONE_WAY_COLOR}" stroke-width="1.3" stroke-linecap="round" stroke-linejoin="round"/>`,
  ),
);

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const importLines: string[] = [];
const entryLines: string[] = [];
for (const [name, image] of images) {
  // Android resource names allow only letters, digits and underscores.
  const identifier = name.replace(/[/-]/g, '_');
  await image
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${identifier}.png`));
  importLines.push(`import ${identifier} from './${identifier}.png';`);
  entryLines.push(`  '${name}': ${identifier},`);
}
await writeFile(
  path.join(OUTPUT_DIRECTORY, 'index.ts'),
  [
    '// Generated by `npm run generate:map-images`.',
    ...importLines,
    '',
    'export const MAP_IMAGES: Record<string, typeof puck> = {',
    ...entryLines,
    '};',
    '',
  ].join('\n'),
);
