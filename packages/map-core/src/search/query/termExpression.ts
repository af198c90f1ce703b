export type TermExpression =
  | { term: string; isPrefix: boolean }
  | { operator: 'and' | 'or'; operands: TermExpression[] };

/** How one database writes an expression. Terms hold no quote or backslash. */
export interface ExpressionSyntax {
  and: string;
  or: string;
  formatTerm(term: string, isPrefix: boolean): string;
}

export function matchTerm(term: string, isPrefix = false): TermExpression {
  return { term, isPrefix };
}

export function matchAll(operands: TermExpression[]): TermExpression {
  return { operator: 'and', operands };
}

export function matchAny(operands: TermExpression[]): TermExpression {
  return { operator: 'or', operands };
}

export function formatExpression(
  expression: TermExpression,
  syntax: ExpressionSyntax,
): string {
  if ('term' in expression) {
    return syntax.formatTerm(expression.term, expression.isPrefix);
  }
  const operands = [
    ...new Set(
      expression.operands.map(operand => formatExpression(operand, syntax)),
    ),
  ];
  return operands.length === 1
    ? operands[0]
    : `(${operands.join(` ${syntax[expression.operator]} `)})`;
}
