/** The track of an imported record is missing or damaged, and no platform can supply it again. */
export class UnreadableTrackError extends Error {
  override readonly name = 'UnreadableTrackError';

  constructor(recordId: string) {
    super(`The track file of record ${recordId} is missing or invalid.`);
  }
}
