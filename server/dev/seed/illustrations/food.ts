import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawRect,
  drawShape,
  getNoise,
  repeatShape,
  selectVariant,
} from './shapes';

function drawTable(variant: number): string {
  const color = selectVariant(['#e6b988', '#7fb0a8', '#e9967a'], variant);
  return (
    drawRect(0, 0, 800, 600, color) +
    repeatShape(6, index => drawRect(0, 50 + index * 104, 800, 3, '#00000012'))
  );
}

function drawPlate(x: number, y: number, radius: number): string {
  return (
    drawCircle(x + 10, y + 14, radius, '#00000022') +
    drawCircle(x, y, radius, '#fffaf2') +
    drawCircle(x, y, radius * 0.8, '#f3ebdd')
  );
}

function drawHerbs(x: number, y: number): string {
  const leaves = repeatShape(8, index =>
    drawGroup(
      `translate(0 ${-index * 19}) rotate(${index % 2 ? 50 : -50})`,
      drawShape(
        'M0 0q-17-26 0-52q17 26 0 52',
        index % 3 ? '#3f8a5a' : '#62a86f',
      ),
    ),
  );
  return drawGroup(
    `translate(${x} ${y}) rotate(24)`,
    drawLine('M0 30v-170', '#2f6b46', 4),
    leaves,
  );
}

export function drawCoffee(variant: number): string {
  const croissant = repeatShape(7, index => {
    const offset = [-3, 3, -2, 2, -1, 1, 0][index];
    return drawGroup(
      `rotate(${offset * 21} 0 80)`,
      drawEllipse(
        0,
        -14,
        25,
        54 - Math.abs(offset) * 11,
        offset % 2 ? '#d98c3a' : '#eaa850',
      ),
    );
  });
  return [
    drawTable(variant),
    drawPlate(270, 290, 185),
    drawLine('M370 330l78 36', '#ffffff', 34),
    drawCircle(277, 300, 122, '#00000018'),
    drawCircle(270, 290, 122, '#ffffff'),
    drawCircle(270, 290, 104, '#8a4f2a'),
    drawCircle(270, 290, 93, '#bd7d45'),
    drawShape('M270 356c-100-62-56-140 0-96c56-44 100 34 0 96', '#fff1dc'),
    drawLine('M270 332c-56-38-34-74 0-48c34-26 56 10 0 48', '#d9a874', 4),
    drawPlate(630, 410, 140),
    drawGroup('translate(630 400) rotate(-20)', croissant),
    repeatShape(7, index =>
      drawGroup(
        `translate(${540 + index * 30} ${70 + getNoise(index) * 120}) rotate(${index * 50})`,
        drawEllipse(0, 0, 12, 17, '#55301c'),
        drawLine('M0-13q-5 13 0 26', '#2f190d', 2),
      ),
    ),
  ].join('');
}

export function drawKhachapuri(variant: number): string {
  const bread = drawGroup(
    'translate(400 300) rotate(-24)',
    drawShape('M-290 12q290-250 590 0q-290 260-590 0', '#00000020'),
    drawLine('M-285 0h570', '#c47a32', 40),
    drawShape('M-275 0q275-270 550 0q-275 270-550 0', '#d9913f'),
    drawShape('M-235 0q235-226 470 0q-235 226-470 0', '#eab05c'),
    drawShape('M-180 0q180-166 360 0q-180 166-360 0', '#fff0c2'),
    repeatShape(14, index =>
      drawCircle(
        index * 17 - 110,
        getNoise(index) * 84 - 42,
        4 + (index % 3) * 2,
        '#f0c874',
      ),
    ),
    drawCircle(0, 0, 44, '#f9a01b'),
    drawCircle(-13, -14, 10, '#ffd27a'),
    drawRect(64, -20, 40, 34, '#ffe680', 7),
  );
  return (
    drawTable(variant + 1) +
    drawPlate(400, 300, 250) +
    bread +
    drawHerbs(70, 220) +
    drawHerbs(690, 560)
  );
}

export function drawDumplings(variant: number): string {
  const dumplings = repeatShape(6, index =>
    drawGroup(
      `translate(400 300) rotate(${index * 72}) translate(${index === 5 ? 0 : 142} 0)`,
      drawCircle(3, 4, 68, '#00000020'),
      drawCircle(0, 0, 67, '#f8e7c6'),
      repeatShape(12, pleat =>
        drawGroup(
          `rotate(${pleat * 30})`,
          drawLine('M14 0q24 2 42 20', '#dfc496', 3),
        ),
      ),
      drawCircle(0, 0, 15, '#e8cf9f'),
    ),
  );
  const pepper = repeatShape(60, index =>
    drawCircle(
      240 + getNoise(index) * 320,
      140 + getNoise(index + 70) * 320,
      1.6,
      '#4a382a',
    ),
  );
  return (
    drawTable(variant + 2) +
    drawPlate(400, 300, 262) +
    drawCircle(400, 300, 230, '#2f5f7a') +
    dumplings +
    pepper +
    drawHerbs(700, 240)
  );
}
