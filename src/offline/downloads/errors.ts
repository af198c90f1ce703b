import type { DownloadFailureCode } from '../storage/types';

/** A failure that a retry does not fix. */
export class DownloadFailure extends Error {
  constructor(
    readonly code: DownloadFailureCode,
    message: string,
  ) {
    super(message);
  }
}

/** A lost connection, a stall or a server error. The download keeps its chunks and resumes. */
export class TransferInterruption extends Error {}
