import {
  drawCircle,
  drawCloud,
  drawEllipse,
  drawGradient,
  drawGroup,
  drawLine,
  drawRect,
  drawShape,
  getNoise,
  repeatShape,
  selectVariant,
} from './shapes';

function drawSailboat(
  x: number,
  y: number,
  scale: number,
  hullColor: string,
  sailColor: string,
): string {
  return drawGroup(
    `translate(${x} ${y}) scale(${scale})`,
    drawShape('M-50 0h104l-18 20h-70z', hullColor),
    drawShape('M0-6v-120q44 60 46 120zM-8-6v-96l-40 96z', sailColor),
  );
}

function drawBirds(x: number, y: number, color: string): string {
  return repeatShape(4, index =>
    drawLine(
      `M${x + index * 44} ${y + getNoise(index) * 60}q10-11 17 0q7-11 17 0`,
      color,
      2.5,
    ),
  );
}

function drawWave(
  y: number,
  height: number,
  offsetX: number,
  fill: string,
): string {
  return drawShape(
    `M${-offsetX} ${y}q70 ${-height} 140 0${'t140 0'.repeat(7)}V600H${-offsetX}z`,
    fill,
  );
}

/** `phase` in [0, 1) moves the water and the boat, for the frames of the sample clip. */
export function drawSunset(variant: number, phase = 0): string {
  const [sky, sea] = selectVariant(
    [
      [
        ['#4b3f86', '#e8717a', '#ffc27a'],
        ['#d9706f', '#2b2f63'],
      ],
      [
        ['#7fb2dd', '#f7d3c4', '#ffe9b8'],
        ['#8fb9cc', '#2f6688'],
      ],
    ],
    variant,
  );
  const angle = phase * 2 * Math.PI;
  const reflections = repeatShape(13, index => {
    const width = 50 + index * 9 + getNoise(index) * 70;
    return drawRect(
      470 - width / 2 + Math.sin(angle * 2 + index * 2) * 14,
      372 + index * 17,
      width,
      5,
      '#ffe2a8aa',
      3,
    );
  });
  return [
    drawGradient(0, 360, sky),
    drawCircle(470, 325, 150, '#ffe9b822'),
    drawCircle(470, 325, 108, '#ffe9b844'),
    drawCircle(470, 325, 70, '#fff1c4'),
    drawCloud(160 + phase * 30, 130, 1.2, '#ffffff30'),
    drawCloud(670 + phase * 18, 200, 0.8, '#ffffff40'),
    drawShape('M0 360V250l70-36 80 52 50-14 120 108z', '#3d356f88'),
    drawShape('M0 360v-58l60-16 90 42 90 32z', '#2b2a5c'),
    drawGradient(360, 240, sea),
    reflections,
    drawSailboat(
      230 + phase * 60,
      470 + Math.sin(angle * 2) * 3,
      1,
      '#1d1d42',
      '#fff3e0',
    ),
    drawBirds(520 - phase * 70, 80, '#2b2a5c'),
  ].join('');
}

export function drawBeach(variant: number): string {
  const color = selectVariant(['#e8583a', '#1f7a8c', '#f2a93b'], variant);
  const umbrella = drawGroup(
    'translate(560 540) rotate(-9)',
    drawLine('M0 0v-270', '#6b4a35', 7),
    drawShape('M-165-200a190 190 0 0 1 330 0z', color),
    drawShape(
      'M-100-200q20-80 100-96q-32 40-36 96zM100-200q-20-80-100-96q32 40 36 96z',
      '#fffaf0',
    ),
  );
  return [
    drawGradient(0, 270, ['#7cc6ee', '#e2f5fb']),
    drawCircle(120, 90, 44, '#fff6cf'),
    drawCloud(330, 110, 1, '#ffffffdd'),
    drawCloud(690, 80, 0.7, '#ffffffbb'),
    drawGradient(270, 220, ['#1f93b8', '#7fdcd0']),
    drawSailboat(230, 290, 0.5, '#16405a', '#ffffff'),
    repeatShape(12, index =>
      drawRect(getNoise(index) * 760, 305 + index * 8, 46, 3, '#ffffff66', 2),
    ),
    drawWave(425, 22, 30, '#f4fffd'),
    drawWave(444, 20, 50, '#ecd2a3'),
    drawWave(474, 14, 90, '#f8e4bb'),
    drawEllipse(520, 545, 160, 22, '#00000016'),
    drawShape('M170 510h200l40 60H190z', '#fffaf0'),
    drawShape(
      'M205 510h28l26 60h-30zM265 510h28l32 60h-30zM322 510h24l38 60h-28z',
      color,
    ),
    umbrella,
  ].join('');
}

export function drawStorm(): string {
  return [
    drawGradient(0, 420, ['#1b2540', '#51688a', '#a9b8c4']),
    drawShape('M330 110l-44 100h36l-40 110 104-140h-42l40-70z', '#ffe9a3'),
    repeatShape(6, index =>
      drawCloud(
        index * 165,
        70 + getNoise(index) * 60,
        1.9,
        index % 2 ? '#2c3a5a' : '#37486b',
      ),
    ),
    drawShape('M620 196L0 130v190z', '#fff3b826'),
    drawWave(400, 34, 20, '#33607c'),
    drawShape('M480 470l60-76h150l110 50v90z', '#1a2236'),
    drawShape('M586 400l14-184h40l14 184z', '#f5f1e8'),
    drawShape('M597 252h46l3 40h-52zM591 330h58l3 40h-64z', '#d4482b'),
    drawRect(604, 180, 32, 34, '#ffe48a'),
    drawShape('M594 182l26-28 26 28zM590 210h60v9h-60z', '#1a2236'),
    drawWave(462, 56, 90, '#dcecf0'),
    drawWave(470, 48, 84, '#28536f'),
    drawWave(536, 66, 10, '#dcecf0'),
    drawWave(546, 58, 4, '#173a55'),
    repeatShape(70, index =>
      drawLine(
        `M${getNoise(index) * 830} ${getNoise(index + 99) * 520}l-11 28`,
        '#ffffff33',
        2,
      ),
    ),
  ].join('');
}

export function drawMountains(variant: number): string {
  const sky = selectVariant(
    [
      ['#8cc4ea', '#fdf0d8'],
      ['#f4a988', '#fde9c8'],
    ],
    variant,
  );
  const trees = repeatShape(16, index =>
    drawGroup(
      `translate(${index < 8 ? index * 36 : 270 + index * 35} ${500 + (index % 3) * 36}) scale(${0.8 + getNoise(index) * 0.6})`,
      drawShape(
        'M0-110l24 48h-10l22 40h-12l20 36h-88l20-36h-12l22-40h-10z',
        index % 2 ? '#1f5744' : '#2a6b50',
      ),
    ),
  );
  return [
    drawGradient(0, 450, sky),
    drawCircle(640, 120, 46, '#fff8dc'),
    drawShape(
      'M0 330l110-130 80 70L340 90l170 200 90-90 200 170v100H0z',
      '#7d8fb8',
    ),
    drawShape(
      'M340 90l170 200-60 180H310l50-230zM600 200l200 170v100H580z',
      '#66779f',
    ),
    drawShape(
      'M340 90l74 87-44-14-22 34-26-36-50 11zM600 200l50 43-36-4-18 18-10-22-24 3z',
      '#f8fbff',
    ),
    drawCloud(170, 290, 1.1, '#ffffffcc'),
    drawShape('M0 400q170-80 380-10t420-30v240H0z', '#7fb37a'),
    drawShape('M0 480q240-90 460-30t340-10v160H0z', '#5a9a63'),
    drawShape('M330 600q130-70 70-110t30-46q-50 16-2 44t42 112z', '#ecd9ac'),
    trees,
    drawBirds(90, 70, '#44527a'),
  ].join('');
}
