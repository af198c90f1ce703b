import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawRect,
  drawShape,
  selectVariant,
} from './shapes';

const BACKGROUND_COLORS = [
  '#ffd3b8',
  '#bfe3dc',
  '#cdd8f5',
  '#fbe6a8',
  '#f3c9d6',
];
const SKIN_COLORS = ['#f3c6a2', '#e0a77e', '#f7d5ba'];
const HAIR_COLORS = [
  '#3a2620',
  '#23202a',
  '#a5552c',
  '#5b3b2a',
  '#d9ad5c',
  '#4a4650',
  '#2f2320',
];
const SHIRT_COLORS = ['#c93d14', '#16203a', '#2f7f86', '#d9a33f'];

const SHORT_HAIR =
  'M284 260q-24-150 116-156q140 6 116 156q-14-60-40-76q-80 26-152 0q-26 16-40 76';
const PARTED_HAIR =
  'M280 280q-16-166 120-166t120 166q-70-30-96-104q-44 76-144 104';
const BEARD =
  'M288 290q6 134 112 138q106-4 112-138q-24 56-62 42q-50-22-100 0q-38 14-62-42';

/** Even variants have long hair, and odd variants have short hair. */
export function drawPortrait(variant: number): string {
  const skin = selectVariant(SKIN_COLORS, variant);
  const hair = selectVariant(HAIR_COLORS, variant);
  const hasLongHair = variant % 2 === 0;
  const backHair =
    variant % 4 === 0
      ? drawRect(254, 120, 292, 380, hair, 130)
      : drawCircle(400, 104, 58, hair) + drawEllipse(400, 260, 136, 140, hair);
  const glasses =
    'M316 280a36 34 0 1 0 72 0a36 34 0 1 0-72 0M412 280a36 34 0 1 0 72 0a36 34 0 1 0-72 0M388 276h24';
  return [
    drawRect(0, 0, 800, 600, selectVariant(BACKGROUND_COLORS, variant)),
    hasLongHair
      ? backHair
      : drawCircle(286, 288, 22, skin) + drawCircle(514, 288, 22, skin),
    drawEllipse(400, 620, 220, 170, selectVariant(SHIRT_COLORS, variant)),
    drawRect(356, 360, 88, 136, skin, 44),
    drawEllipse(400, 394, 44, 36, '#00000018'),
    drawEllipse(400, 276, 114, 132, skin),
    drawShape(hasLongHair ? PARTED_HAIR : SHORT_HAIR, hair),
    variant % 4 === 3 || variant === 1
      ? drawShape(BEARD, hair)
      : drawCircle(332, 322, 19, '#e8604530') +
        drawCircle(468, 322, 19, '#e8604530'),
    drawEllipse(354, 280, 9, 12, '#2a1c16'),
    drawEllipse(446, 280, 9, 12, '#2a1c16'),
    drawLine('M392 314q8 8 16 0', '#00000040', 5),
    drawShape('M366 346h68q-6 28-34 28t-34-28', '#ffffff'),
    variant % 5 === 2 ? drawLine(glasses, '#2c2c38', 6) : '',
  ].join('');
}
