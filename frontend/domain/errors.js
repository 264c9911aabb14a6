/** An expected failure whose message is written for the user. */
export class UserFacingError extends Error {
  name = 'UserFacingError';
}

/** Maps any error to text for the user. Other messages are hidden: they can contain SQL or data. */
export function describeError(error) {
  if (error instanceof UserFacingError) return error.message;
  if (/disk is full|SQLITE_FULL|ENOSPC/i.test(error?.message)) {
    return 'Your phone is out of space. Free some up, then try again.';
  }
  return 'That didn’t work, and nothing was lost. Please try again.';
}
