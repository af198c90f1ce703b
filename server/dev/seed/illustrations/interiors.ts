import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPlant,
  drawRect,
  drawShape,
  repeatShape,
  selectVariant,
} from './shapes';

const WALL_COLORS = ['#f6e3cc', '#d5e5dc', '#f3d5cc', '#d9e0f0'];
const ACCENT_COLORS = ['#2f7f86', '#d9733f', '#3d5485', '#d9a33f'];

function drawRoom(variant: number): string {
  return (
    drawRect(0, 0, 800, 480, selectVariant(WALL_COLORS, variant)) +
    drawRect(0, 480, 800, 120, '#cf9f6f') +
    drawRect(0, 468, 800, 14, '#fffaf0')
  );
}

function drawSeaWindow(x: number, y: number): string {
  return drawGroup(
    `translate(${x} ${y})`,
    drawRect(-10, -10, 240, 220, '#fffaf0', 6),
    drawRect(0, 0, 220, 200, '#b5e0f5'),
    drawCircle(160, 56, 24, '#fff3c0'),
    drawRect(0, 124, 220, 76, '#3fa3c4'),
    drawLine('M24 150h40M140 168h50M60 182h30', '#ffffff88', 3),
    drawRect(106, 0, 8, 200, '#fffaf0'),
    drawRect(-22, 204, 264, 12, '#ffffff', 4),
  );
}

function drawPicture(x: number, y: number, color: string): string {
  return drawGroup(
    `translate(${x} ${y})`,
    drawRect(0, 0, 110, 140, '#7b5240', 3),
    drawRect(6, 6, 98, 128, '#fffaf0'),
    drawCircle(66, 48, 18, '#f0a35a'),
    drawShape('M16 122l30-56 20 32 10-14 18 38z', color),
  );
}

function drawSeat(x: number, width: number, color: string): string {
  return drawGroup(
    `translate(${x} 0)`,
    drawLine(`M24 490l-8 34M${width - 24} 490l8 34`, '#5b3b30', 10),
    drawRect(14, 320, width - 28, 150, color, 34),
    drawRect(14, 424, width - 28, 44, '#ffffff30', 14),
    drawGroup('rotate(-12 90 390)', drawRect(56, 356, 74, 70, '#fff1dc', 16)),
    drawLine(`M14 410v68h${width - 28}v-68`, color, 42),
    drawLine(`M14 410v68h${width - 28}v-68`, '#00000020', 42),
  );
}

function drawLamp(x: number): string {
  return (
    drawCircle(x, 220, 84, '#fff6d055') +
    drawLine(`M${x} 240v280m-32 0h64`, '#3b3b46', 7) +
    drawShape(`M${x - 30} 170h60l22 76h-104z`, '#ffe2a0')
  );
}

export function drawLivingRoom(variant: number): string {
  const color = selectVariant(ACCENT_COLORS, variant);
  return [
    drawRoom(variant),
    drawSeaWindow(420, 70),
    drawPicture(220, 110, color),
    drawEllipse(400, 545, 290, 36, '#f5e6cf'),
    drawLamp(100),
    drawSeat(190, 420, color),
    drawPlant(710, 525, 1.15),
  ].join('');
}

export function drawBedroom(variant: number): string {
  const color = selectVariant(ACCENT_COLORS, variant + 1);
  return [
    drawRoom(variant + 1),
    drawSeaWindow(530, 90),
    drawPicture(170, 80, color),
    drawPicture(300, 80, '#2f7a57'),
    drawRect(120, 270, 340, 200, '#9a6a48', 26),
    drawRect(146, 328, 136, 70, '#ffffff', 22),
    drawRect(298, 328, 136, 70, '#ffffff', 22),
    drawShape('M124 384h332l44 90v66H80v-66z', '#fffaf0'),
    drawShape('M106 420h368l26 54v66H80v-66z', color),
    drawRect(80, 474, 420, 66, '#00000020'),
    drawRect(560, 420, 120, 96, '#9a6a48', 8),
    drawCircle(620, 456, 6, '#ffe2a0'),
    drawPlant(620, 420, 0.5),
  ].join('');
}

export function drawArmchair(variant: number): string {
  return [
    drawRoom(variant + 3),
    drawPicture(345, 110, '#2f7f86'),
    drawEllipse(400, 530, 190, 20, '#00000018'),
    drawLamp(170),
    drawSeat(280, 240, selectVariant(ACCENT_COLORS, variant + 3)),
    drawPlant(640, 525, 1.1),
  ].join('');
}

export function drawBicycle(variant: number): string {
  const wheels = repeatShape(2, index =>
    drawGroup(
      `translate(${220 + index * 350} 420)`,
      repeatShape(9, spoke =>
        drawGroup(
          `rotate(${spoke * 20})`,
          drawLine('M-108 0h216', '#8d8d99', 1.5),
        ),
      ),
      drawLine(
        'M-112 0a112 112 0 1 0 224 0a112 112 0 1 0-224 0',
        '#2c2c38',
        13,
      ),
    ),
  );
  return [
    drawRoom(variant + 1),
    drawEllipse(400, 538, 320, 14, '#00000020'),
    wheels,
    drawLine(
      'M220 420l110-160h190L380 420zM380 420l-62-196M570 420l-66-216',
      selectVariant(['#d4482b', '#2f7f86'], variant),
      13,
    ),
    drawLine('M284 218h66M504 204l-10-22h-48', '#4a3328', 15),
    drawCircle(380, 420, 25, '#2c2c38'),
    drawLine('M380 420l24 44h24', '#2c2c38', 7),
    repeatShape(5, index =>
      drawCircle(
        548 + index * 18,
        200 - (index % 2) * 14,
        15,
        index % 2 ? '#f58f29' : '#4c9a6b',
      ),
    ),
    drawShape('M528 206h112l-14 72h-84z', '#c9965a'),
  ].join('');
}

export function drawGuitar(variant: number): string {
  const guitar = drawGroup(
    'translate(400 535) rotate(10)',
    drawShape(
      'M0 0c-140 0-130-120-78-160c14-16-40-104 78-110c118 6 64 94 78 110c52 40 62 160-78 160',
      '#d98c3a',
    ),
    drawRect(-14, -440, 28, 260, '#4a3328'),
    drawRect(-21, -496, 42, 66, '#7b5240', 8),
    drawCircle(0, -165, 40, '#f6d9a5'),
    drawCircle(0, -165, 32, '#33211a'),
    drawRect(-38, -84, 76, 16, '#4a3328', 4),
    repeatShape(5, index =>
      drawLine(`M${index * 5 - 10} -76v-390`, '#f6ead2', 1),
    ),
  );
  return (
    drawRoom(variant + 3) +
    drawPicture(130, 120, '#d9733f') +
    drawEllipse(400, 535, 130, 12, '#00000020') +
    guitar +
    drawPlant(660, 525, 1.1)
  );
}

export function drawCat(variant: number): string {
  const fur = selectVariant(['#e8863f', '#44444f'], variant);
  const cat = [
    drawLine('M450 470q110 10 84-84', fur, 24),
    drawShape('M310 484q-16-130 46-180h68q62 50 46 180z', fur),
    drawEllipse(390, 400, 34, 62, '#fff1dc'),
    drawShape('M326 250l-2-78 56 42zM454 250l2-78-56 42z', fur),
    drawEllipse(390, 266, 74, 62, fur),
    drawLine(
      'M346 262q14 14 28 0M406 262q14 14 28 0M378 294q12 8 12-8q0 16 12 8',
      '#2a1c16',
      4,
    ),
    drawLine(
      'M346 286l-50-4M346 296l-46 12M434 286l50-4M434 296l46 12',
      '#fff1dc',
      2,
    ),
  ];
  return [
    drawRoom(variant + 2),
    drawGroup('scale(2.1)', drawSeaWindow(80, 26)),
    drawRect(0, 508, 800, 92, selectVariant(WALL_COLORS, variant + 2)),
    ...cat,
    drawPlant(590, 484, 0.8),
  ].join('');
}
