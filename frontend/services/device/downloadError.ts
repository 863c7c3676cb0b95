export class DownloadError extends Error {
  override name = 'DownloadError';

  /** status is undefined when no error response was received. */
  constructor(readonly status?: number) {
    super(`download failed with status=${status}`);
  }
}
