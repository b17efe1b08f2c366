/** An error that the user is told about. describeError words its `code`. */
export class CodedError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
  }
}
