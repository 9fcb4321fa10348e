/** The body of every API answer with a status of 400 or more. */
export interface ErrorBody {
  /** A stable code, such as `invalid-request`, for the app to choose a text by. */
  error: string;
  /** The cause, in English, for developers and the command line. */
  message: string;
}
