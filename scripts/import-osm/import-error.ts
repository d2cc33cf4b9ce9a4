/** A fault in the operator's input. The command prints its message without a stack trace. */
export class ImportError extends Error {}
