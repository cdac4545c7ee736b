/** A fault that whoever runs the command can put right. Its message is printed alone, with no stack. */
export class OperatorError extends Error {}
