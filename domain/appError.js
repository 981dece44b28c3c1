// An expected failure. `code` selects the user's message, errors.<code>, and `params` fills it in.

export class AppError extends Error {
  constructor(code, message, { params = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}
