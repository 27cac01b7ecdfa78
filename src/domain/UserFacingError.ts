/** A refusal by one of the app's own rules. Its message is written for the user and is shown unchanged. */
export class UserFacingError extends Error {}
