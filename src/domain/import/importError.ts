export type ImportErrorCode =
  | 'empty'
  | 'binary'
  | 'unreadableLink'
  | 'newerLink'
  | 'wordProcessor'
  | 'textTooLarge'
  | 'htmlTooLarge'
  | 'fileTooLarge'
  | 'songTooLong'
  | 'tooManySongs'
  | 'tooManyPages'
  | 'encryptedPdf'
  | 'damagedPdf'
  | 'noTextInImage'
  | 'unreadableImage'
  | 'unreadableFile'
  | 'offline'
  | 'pageUnavailable'

/** Input that cannot be imported. `code` selects the message that the user sees. */
export class ImportError extends Error {
  readonly code: ImportErrorCode

  constructor(code: ImportErrorCode, message: string) {
    super(message)
    this.name = 'ImportError'
    this.code = code
  }
}
