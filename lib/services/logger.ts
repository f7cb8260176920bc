export interface LogEntry {
  /** A constant that names what failed, such as `deleteRecordedFiles`. */
  operation: string;
  errorName: string;
  /** The error's message, without the parts that can hold a document's content. */
  message: string;
}

/** Writes to the system's log on this device. Call `logError`, which builds the entry. */
export interface Logger {
  write(entry: LogEntry): void;
}

// Document content can occur in a quotation (JSON, SQL and Cocoa errors), a path or a URL.
const QUOTATION_PATTERN = /(?:["“„«‘`]|(?<!\w)')[^]*["”“»’'`]/;
const PATH_PATTERN = /(?<!\S)(?!I\/O )\S*\/.*/g;
const REDACTION_MARK = '<redacted>';
const MAX_MESSAGE_LENGTH = 300;

function redactMessage(message: string): string {
  return message
    .replace(QUOTATION_PATTERN, REDACTION_MARK)
    .slice(0, MAX_MESSAGE_LENGTH)
    .replace(PATH_PATTERN, REDACTION_MARK);
}

/** Logs that `operation` failed with `error`, and then its cause. `operation` must not contain user data. */
export function logError(logger: Logger, operation: string, error: unknown): void {
  // An error from a worker or a native module is not always an instance of this realm's `Error`.
  const { name = 'UnknownError', message = '', cause } = Object(error) as Partial<Error>;
  logger.write({ operation, errorName: name, message: redactMessage(String(message)) });
  if (cause !== undefined) logError(logger, operation, cause);
}

/** React Native forwards the console to the unified log on iOS and to Logcat on Android. */
export const consoleLogger: Logger = {
  write: ({ operation, errorName, message }) =>
    console.error(`${operation} failed: ${errorName}: ${message}`),
};
