/** An expected failure. Screens choose the user's message from `code`, never from `message`. */
export class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
  }
}
