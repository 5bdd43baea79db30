/** Facts that travel with an error's code, such as a limit or a name. */
export type ErrorDetails = Record<string, string | number>;

/** What a user is told for each of a job's error codes. */
export type ErrorWords = Record<string, string | ((details: ErrorDetails) => string)>;
