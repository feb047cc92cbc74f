/** A problem that the operator can fix. Entry points print its message as one line, with no stack. */
export class OperatorError extends Error {}
