/** Why a backup could not be made or opened: a `code` for the app, and a sentence for its owner. */
export class BackupError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

/** The bytes or the records are not what was written. `cause` completes the sentence. */
export const damaged = (cause) => new BackupError('damaged', `The backup is damaged: ${cause}.`);

/** A stated limit is passed. `limit` names it, such as "25 dogs". */
export const tooLarge = (limit) =>
  new BackupError('tooLarge', `A backup holds at most ${limit}, and this one has more.`);
