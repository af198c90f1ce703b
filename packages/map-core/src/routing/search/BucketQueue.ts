const BUCKET_WIDTH_BITS = 5;
const INITIAL_CAPACITY = 1 << 12;
const END = 0;

/** Returns `array`, or a copy with room for at least `length` values. */
export function ensureLength(array: Int32Array, length: number): Int32Array {
  if (length <= array.length) {
    return array;
  }
  const grown = new Int32Array(Math.max(length, 2 * array.length));
  grown.set(array);
  return grown;
}

/**
 * A priority queue with constant-time operations for keys that mostly grow (Dial's algorithm).
 * Items within one bucket come out in any order, so a search must expand an item again when its
 * cost improves, and may stop only when `minimumKey` reaches its best result.
 */
export class BucketQueue {
  /** No item that is queued, or that was popped last, has a lower key. */
  minimumKey = 0;
  /** The `cost` with which the last popped item was pushed. */
  poppedCost = 0;
  private firstEntries: Int32Array = new Int32Array(INITIAL_CAPACITY);
  /** Triples of item, cost and the offset of the bucket's next entry. Offset END is unused. */
  private entries: Int32Array = new Int32Array(INITIAL_CAPACITY);
  private entriesLength = 1;
  private firstFreeEntry = END;
  private currentBucket = 0;
  private lastBucket = 0;

  clear(): void {
    this.firstEntries.fill(END, this.currentBucket, this.lastBucket + 1);
    this.entriesLength = 1;
    this.firstFreeEntry = END;
    this.currentBucket = 0;
    this.lastBucket = 0;
  }

  /** A `key` below `minimumKey` counts as `minimumKey`. */
  push(item: number, cost: number, key: number): void {
    let bucket = key >> BUCKET_WIDTH_BITS;
    if (bucket < this.currentBucket) {
      bucket = this.currentBucket;
    } else if (bucket > this.lastBucket) {
      this.lastBucket = bucket;
      this.firstEntries = ensureLength(this.firstEntries, bucket + 1);
    }
    let entry = this.firstFreeEntry;
    if (entry === END) {
      entry = this.entriesLength;
      this.entriesLength += 3;
      this.entries = ensureLength(this.entries, this.entriesLength);
    } else {
      this.firstFreeEntry = this.entries[entry + 2];
    }
    const { entries, firstEntries } = this;
    entries[entry] = item;
    entries[entry + 1] = cost;
    entries[entry + 2] = firstEntries[bucket];
    firstEntries[bucket] = entry;
  }

  /** Returns -1 when the queue is empty. */
  pop(): number {
    const { entries, firstEntries, lastBucket } = this;
    let bucket = this.currentBucket;
    let entry = firstEntries[bucket];
    while (entry === END) {
      if (bucket === lastBucket) {
        return -1;
      }
      entry = firstEntries[++bucket];
    }
    firstEntries[bucket] = entries[entry + 2];
    entries[entry + 2] = this.firstFreeEntry;
    this.firstFreeEntry = entry;
    this.currentBucket = bucket;
    this.minimumKey = bucket << BUCKET_WIDTH_BITS;
    this.poppedCost = entries[entry + 1];
    return entries[entry];
  }
}
