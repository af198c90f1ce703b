const PAGE_BITS = 16;
const PAGE_LENGTH = 2 ** PAGE_BITS;

/** A growing list of numbers outside the JavaScript heap. It grows by pages, so it never copies. */
export class NumberList {
  length = 0;
  private readonly pages: (Float64Array | Int32Array)[] = [];

  constructor(
    private readonly Page: Float64ArrayConstructor | Int32ArrayConstructor,
  ) {}

  push(value: number): void {
    const offset = this.length % PAGE_LENGTH;
    if (offset === 0) {
      this.pages.push(new this.Page(PAGE_LENGTH));
    }
    this.pages[this.pages.length - 1][offset] = value;
    this.length++;
  }

  get(index: number): number {
    return this.pages[index >>> PAGE_BITS][index & (PAGE_LENGTH - 1)];
  }

  /** Binary search in an ascending list. Returns -1 when `value` is absent. */
  findIndex(value: number): number {
    let low = 0;
    let high = this.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const middleValue = this.get(middle);
      if (middleValue === value) {
        return middle;
      }
      if (middleValue < value) {
        low = middle + 1;
      } else {
        high = middle - 1;
      }
    }
    return -1;
  }
}
