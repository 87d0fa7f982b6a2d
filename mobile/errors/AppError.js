/** A failure that a screen explains: the app translates `code`, and `message` is for the log. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
