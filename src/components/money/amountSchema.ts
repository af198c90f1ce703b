import { parseAmount } from '@okolo/map-core/money';
import * as v from 'valibot';
import { i18n } from '../../i18n';

function getProblemMessage(issue: { input: string }): string {
  return i18n.t(
    `money:amountProblems.${parseAmount(issue.input).problem ?? 'invalid'}`,
  );
}

/** A form field: typed text in, a decimal string for the API out. */
export const amountSchema = v.pipe(
  v.string(),
  v.check(text => !parseAmount(text).problem, getProblemMessage),
  v.transform(text => parseAmount(text).amount ?? text),
);

/** As `amountSchema`, with null for an empty field. */
export const optionalAmountSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(text => !text || !parseAmount(text).problem, getProblemMessage),
  v.transform(text => parseAmount(text).amount ?? null),
);
