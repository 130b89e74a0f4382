/** A problem with the developer's machine or arguments. Its message is one line with the remedy. */
export class SetupError extends Error {
  override name = 'SetupError';
}
