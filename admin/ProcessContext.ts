/** The parts of `process` that commands use. Results go to `stdout`, progress and errors to `stderr`. */
export interface ProcessContext {
  environment: Record<string, string | undefined>;
  stderr: NodeJS.WritableStream;
  stdin: { isTTY?: boolean } & NodeJS.ReadableStream;
  stdout: NodeJS.WritableStream;
}
