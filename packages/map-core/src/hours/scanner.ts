/** Reads case-insensitive tokens from left to right, skipping the spaces before each. */
export class Scanner {
  offset = 0;

  constructor(private readonly text: string) {}

  static createToken(source: string): RegExp {
    return new RegExp(`\\s*(?:${source})`, 'iy');
  }

  /** Consumes `token` if it is next. */
  read(token: RegExp): RegExpExecArray | null {
    token.lastIndex = this.offset;
    const match = token.exec(this.text);
    if (match) {
      this.offset = token.lastIndex;
    }
    return match;
  }

  /** Reads items between `separator` tokens. A separator that no item follows is left unread. */
  readList<Item>(
    separator: RegExp,
    readItem: (scanner: Scanner) => Item | null,
  ): Item[] {
    const items: Item[] = [];
    for (;;) {
      const startOffset = this.offset;
      const item =
        items.length === 0 || this.read(separator) ? readItem(this) : null;
      if (item === null) {
        this.offset = startOffset;
        return items;
      }
      items.push(item);
    }
  }
}
