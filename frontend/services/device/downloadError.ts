export class DownloadError extends Error {
  override name = 'DownloadError';

  /** status is undefined when no error response was received. */
  constructor(
    readonly status?: number,
    readonly isTimeout = false,
  ) {
    super(`download failed with status=${status}, isTimeout=${isTimeout}`);
  }
}
