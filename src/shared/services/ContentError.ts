export type ContentErrorCode = 'network' | 'server' | 'tooLarge' | 'invalid' | 'storage';

/** A failed download or installation. `code` selects the text that the user sees. */
export class ContentError extends Error {
  readonly code: ContentErrorCode;

  constructor(code: ContentErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
