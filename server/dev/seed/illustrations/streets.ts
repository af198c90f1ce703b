import {
  drawCircle,
  drawCloud,
  drawEllipse,
  drawGradient,
  drawGroup,
  drawLine,
  drawPlant,
  drawRect,
  drawShape,
  getNoise,
  repeatShape,
  selectVariant,
} from './shapes';

const FACADE_COLORS = ['#f2b07e', '#8fc1b5', '#f6dd9c', '#e58a7b', '#a9b8dc'];

function drawArch(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  return drawShape(
    `M${x} ${y + width / 2}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y + height}h${-width}z`,
    fill,
  );
}

function drawHouse(
  index: number,
  wallColor: string,
  windowColor: string,
): string {
  const top = 130 + getNoise(index + 4) * 90;
  const floors = repeatShape(2, floor => {
    const y = top + 34 + floor * 112;
    return [
      repeatShape(
        3,
        column =>
          drawArch(20 + column * 44, y, 32, 66, '#fffaf0') +
          drawArch(24 + column * 44, y + 4, 24, 62, windowColor),
      ),
      repeatShape(15, bar =>
        drawRect(11 + bar * 9.7, y + 46, 2.5, 28, '#fffaf0'),
      ),
      drawRect(8, y + 43, 144, 4, '#fffaf0', 2),
      drawRect(6, y + 72, 148, 8, '#7b5240', 2),
    ].join('');
  });
  return drawGroup(
    `translate(${index * 160} 0)`,
    drawRect(0, top, 160, 540 - top, wallColor),
    drawShape(`M-6 ${top}l26-36h120l26 36z`, index % 2 ? '#a8492f' : '#8d3f2e'),
    floors,
    drawArch(24, 462, 44, 78, '#5b3b30'),
    drawRect(88, 476, 52, 40, windowColor, 4),
    repeatShape(5, stripe =>
      drawRect(
        84 + stripe * 12,
        464,
        12,
        20,
        stripe % 2 ? '#fffaf0' : '#d4482b',
        3,
      ),
    ),
  );
}

function drawStringLights(y: number): string {
  const bulbs = repeatShape(17, index => {
    const bulbY = y + 240 * (index / 16) * (1 - index / 16) + 8;
    return (
      drawCircle(index * 50, bulbY, 15, '#ffd98a33') +
      drawCircle(index * 50, bulbY, 6, '#ffe9b0')
    );
  });
  return drawLine(`M0 ${y}q400 120 800 0`, '#ffffff55', 2) + bulbs;
}

export function drawStreet(variant: number): string {
  return [
    drawGradient(0, 540, ['#8fcbee', '#fdf1dc']),
    drawCloud(180, 70, 0.9, '#ffffffdd'),
    drawCloud(620, 56, 0.7, '#ffffffbb'),
    repeatShape(5, index =>
      drawHouse(
        index,
        selectVariant(FACADE_COLORS, index + variant),
        '#3f5d78',
      ),
    ),
    drawRect(0, 540, 800, 60, '#cdbba5'),
    repeatShape(42, index =>
      drawRect(
        (index % 14) * 60 - (Math.floor(index / 14) % 2) * 30,
        548 + Math.floor(index / 14) * 18,
        52,
        11,
        '#bda88f',
        5,
      ),
    ),
    repeatShape(3, index => drawPlant(160 + index * 240, 552, 0.42)),
  ].join('');
}

function drawNightSky(): string {
  return (
    drawGradient(0, 600, ['#141a3c', '#43357a', '#b0587a']) +
    repeatShape(50, index =>
      drawCircle(
        getNoise(index) * 800,
        getNoise(index + 60) * 260,
        1.3,
        '#ffffffaa',
      ),
    )
  );
}

export function drawFountain(): string {
  const jets = repeatShape(11, index => {
    const spread = (index - 5) * 46;
    return drawLine(
      `M400 470q${spread / 2} ${-560 + Math.abs(spread) * 1.1} ${spread} 20`,
      selectVariant(
        ['#8fe3ffcc', '#ffd0e8cc', '#ffffffcc'],
        Math.abs(index - 5),
      ),
      5,
    );
  });
  return [
    drawNightSky(),
    repeatShape(5, index =>
      drawHouse(index, index % 2 ? '#3a3568' : '#302c5a', '#ffcf7a'),
    ),
    drawRect(0, 0, 800, 600, '#16123a88'),
    drawRect(0, 530, 800, 70, '#1c1940'),
    drawCircle(400, 400, 210, '#8fe3ff18'),
    drawRect(110, 500, 580, 52, '#6b649c', 22),
    drawEllipse(400, 502, 290, 26, '#62c3ea'),
    jets,
    drawStringLights(30),
  ].join('');
}

export function drawConcert(variant: number): string {
  const lightColor = selectVariant(['#ffb36b', '#7fe0ff'], variant);
  const musicians = repeatShape(3, index =>
    drawGroup(
      `translate(${260 + index * 140} 430)`,
      drawCircle(0, -150, 19, '#171433'),
      drawShape('M-26-112q26-28 52 0l-6 112h-15l-5-56-5 56h-15z', '#171433'),
      index === 1
        ? drawLine('M44 0v-128l-16-14', '#171433', 4)
        : drawEllipse(-8, -70, 30, 21, '#e8863f') +
            drawLine('M-8-70l72-40', '#171433', 7),
    ),
  );
  const audience = repeatShape(14, index => {
    const y = 505 + getNoise(index) * 36;
    return (
      drawCircle(index * 62, y, 23, '#0e0c24') +
      drawRect(index * 62 - 38, y + 20, 76, 110, '#0e0c24', 32)
    );
  });
  return [
    drawNightSky(),
    drawArch(130, 130, 540, 310, `${lightColor}55`),
    drawArch(190, 190, 420, 250, `${lightColor}99`),
    repeatShape(3, index =>
      drawShape(
        `M${100 + index * 300} 0L${190 + index * 140} 430h140z`,
        '#ffffff1c',
      ),
    ),
    musicians,
    drawRect(90, 430, 620, 170, '#2a2352', 8),
    audience,
    drawStringLights(24),
  ].join('');
}

export function drawMarket(variant: number): string {
  const awningColor = selectVariant(['#d4482b', '#2f7a57'], variant);
  const crates = repeatShape(4, crate => {
    const color = selectVariant(
      ['#f58f29', '#c9303c', '#8bb94a', '#6f4a96'],
      crate + variant,
    );
    const fruit = repeatShape(9, index => {
      const [x, y] = [
        (index % 5) * 27 + (index > 4 ? 36 : 22),
        index > 4 ? 346 : 370,
      ];
      return (
        drawCircle(x, y, 16, color) + drawCircle(x - 5, y - 6, 4, '#ffffff55')
      );
    });
    return drawGroup(
      `translate(${88 + crate * 158} 0)`,
      fruit,
      drawRect(0, 374, 150, 62, '#d9a566', 5),
      drawRect(50, 392, 50, 26, '#fffaf0', 4),
    );
  });
  return [
    drawGradient(0, 600, ['#fde8c8', '#f5c99a']),
    drawLine('M76 150v420M724 150v420', '#7b5240', 14),
    repeatShape(9, index =>
      drawLine(
        `M${150 + index * 62} 190v${70 + getNoise(index) * 40}`,
        selectVariant(['#7a2738', '#c98a3c', '#a5442e'], index),
        13,
      ),
    ),
    repeatShape(10, index =>
      drawShape(
        `M${80 + index * 64} 50h64L${112 + index * 72} 160a36 30 0 0 1-72 0z`,
        index % 2 ? '#fffaf0' : awningColor,
      ),
    ),
    crates,
    drawRect(60, 436, 680, 130, '#8d5c3f', 6),
    drawLine('M70 480h660M70 522h660', '#7b4e34', 3),
    drawRect(0, 562, 800, 38, '#cdbba5'),
  ].join('');
}
