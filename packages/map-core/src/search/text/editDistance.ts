function isSuffixWithinEdits(
  typed: string,
  target: string,
  typedStart: number,
  targetStart: number,
  editCount: number,
  allowsPrefix: boolean,
): boolean {
  let typedIndex = typedStart;
  let targetIndex = targetStart;
  while (
    typedIndex < typed.length &&
    typed[typedIndex] === target[targetIndex]
  ) {
    typedIndex++;
    targetIndex++;
  }
  if (typedIndex >= typed.length) {
    return allowsPrefix || target.length - targetIndex <= editCount;
  }
  if (editCount === 0) {
    return false;
  }
  const matchesAfterEdit = (typedStep: number, targetStep: number): boolean =>
    isSuffixWithinEdits(
      typed,
      target,
      typedIndex + typedStep,
      targetIndex + targetStep,
      editCount - 1,
      allowsPrefix,
    );
  const isTransposed =
    typed[typedIndex] === target[targetIndex + 1] &&
    typed[typedIndex + 1] === target[targetIndex];
  return (
    matchesAfterEdit(1, 1) ||
    matchesAfterEdit(1, 0) ||
    matchesAfterEdit(0, 1) ||
    (isTransposed && matchesAfterEdit(2, 2))
  );
}

/** An edit inserts, deletes or replaces a character, or swaps two adjacent ones. */
export function isWithinEdits(
  typed: string,
  target: string,
  editCount: number,
): boolean {
  return (
    Math.abs(typed.length - target.length) <= editCount &&
    isSuffixWithinEdits(typed, target, 0, 0, editCount, false)
  );
}

export function isPrefixWithinOneEdit(typed: string, target: string): boolean {
  return isSuffixWithinEdits(typed, target, 0, 0, 1, true);
}

export function isSubstringWithinOneEdit(
  typed: string,
  target: string,
): boolean {
  for (let start = 0; start <= target.length - typed.length + 1; start++) {
    if (isSuffixWithinEdits(typed, target, 0, start, 1, true)) {
      return true;
    }
  }
  return false;
}
