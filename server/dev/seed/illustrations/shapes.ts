// SVG builders for illustrations, which are drawn on an 800 × 600 canvas.

/** Returns SVG elements. `variant` selects among a few colour schemes. */
export type Scene = (variant: number) => string;

export function selectVariant<Item>(items: Item[], variant: number): Item {
  return items[variant % items.length];
}

export function repeatShape(
  count: number,
  draw: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** A deterministic value in [0, 1) for scattering shapes. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawShape(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawLine(
  pathData: string,
  stroke: string,
  width: number,
): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGroup(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** A full-width band with a vertical gradient. */
export function drawGradient(
  y: number,
  height: number,
  colors: string[],
): string {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="band${y}" x2="0" y2="1">${stops.join('')}</linearGradient>${drawRect(0, y, 800, height, `url(#band${y})`)}`;
}

export function drawCloud(
  x: number,
  y: number,
  scale: number,
  fill: string,
): string {
  return drawGroup(
    `translate(${x} ${y}) scale(${scale})`,
    drawShape(
      'M-70 20a24 24 0 0 1 6-47a42 42 0 0 1 80-10a30 30 0 0 1 44 19a19 19 0 0 1 2 38z',
      fill,
    ),
  );
}

/** A potted plant that stands on (`x`, `y`). */
export function drawPlant(x: number, y: number, scale: number): string {
  const leaves = repeatShape(7, index =>
    drawGroup(
      `translate(0 -55) rotate(${index * 19 - 57})`,
      drawShape(
        `M0 0q-30-70 0-${150 - Math.abs(index - 3) * 16}q30 50 0 ${150 - Math.abs(index - 3) * 16}`,
        index % 2 ? '#2f7a57' : '#4c9a6b',
      ),
    ),
  );
  return drawGroup(
    `translate(${x} ${y}) scale(${scale})`,
    leaves,
    drawShape('M-36-64h72l-10 64h-52z', '#c9683f'),
    drawRect(-40, -70, 80, 14, '#db7d52', 4),
  );
}
