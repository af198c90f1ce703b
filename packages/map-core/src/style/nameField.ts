import { createLabelExpressions } from '../names';
import type { Expression } from './expressions';
import { FONT_STACKS } from './fonts';

const SECONDARY_FONT_SCALE = 0.88;

/** Two lines of text. The second is smaller, and is left out when `secondary` is empty. */
export function formatTwoNames(
  primary: Expression,
  secondary: Expression,
  secondaryColor: string,
): Expression {
  return [
    'format',
    primary,
    {},
    ['case', ['==', secondary, ''], '', ['concat', '\n', secondary]],
    {
      'font-scale': SECONDARY_FONT_SCALE,
      'text-font': ['literal', [FONT_STACKS.regular]],
      'text-color': secondaryColor,
    },
  ];
}

/** Both names of a tile feature. */
export function createNameField(
  nameLanguage: string,
  secondaryColor: string,
): Expression {
  const { primary, secondary } = createLabelExpressions(nameLanguage);
  return formatTwoNames(
    primary as Expression,
    secondary as Expression,
    secondaryColor,
  );
}
