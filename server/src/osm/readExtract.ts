import { setImmediate } from 'node:timers/promises';
import { ElementDispatcher, type ElementConsumer } from './elementDispatcher';
import { readElementBlocks } from './pbf/readElementBlocks';

/** Yielding to the event loop this often keeps the database connection busy. */
const SLICE_ELEMENT_COUNT = 500;

/**
 * Passes the elements of a file to `consumers`. `flush` runs after each block, while the next block
 * is decoded, and never overlaps another call of itself.
 */
export async function readExtract(
  filePath: string,
  consumers: ElementConsumer[],
  flush: (fraction: number) => Promise<void>,
): Promise<void> {
  const dispatcher = new ElementDispatcher(consumers);
  let pendingFlush = Promise.resolve();
  try {
    for await (const { elements, fraction } of readElementBlocks(filePath)) {
      for (
        let offset = 0;
        offset < elements.length;
        offset += SLICE_ELEMENT_COUNT
      ) {
        dispatcher.dispatchElements(
          elements.slice(offset, offset + SLICE_ELEMENT_COUNT),
        );
        await setImmediate();
      }
      await pendingFlush;
      pendingFlush = flush(fraction);
      // A failure is thrown where the promise is awaited, and must not count as unhandled until then.
      pendingFlush.catch(() => {});
    }
  } finally {
    await pendingFlush;
  }
  dispatcher.assertComplete();
}
