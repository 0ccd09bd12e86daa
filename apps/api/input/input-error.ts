/** A fault in what the operator gave us. The command line shows its message as one line, without a stack. */
export class InputError extends Error {
  constructor(file: string, reason: string, options?: ErrorOptions) {
    super(`${file}: ${reason}`, options);
    this.name = 'InputError';
  }
}

/** A release that could be read, but is worse than the data that it would replace. */
export class RefusedError extends InputError {
  /** The date on which the same release should be judged again, if time alone can make it the better one. */
  readonly reviewOn?: string;

  constructor(source: string, reason: string, reviewOn?: string) {
    super(source, `refused, because ${reason}. Nothing was changed; "import … --force" takes it anyway`);
    this.reviewOn = reviewOn;
  }
}

const SYSTEM_CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'a part of this path is a file, not a folder',
  EEXIST: 'this is a file, not a folder',
  EISDIR: 'this is a folder, not a file',
  EACCES: 'permission denied',
  EPERM: 'permission denied',
  EROFS: 'the file system is read-only',
  ENOSPC: 'the disk is full',
  ECONNREFUSED: 'the connection was refused',
  ENOTFOUND: 'the host was not found',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'the text is not UTF-8; save it as UTF-8',
};

/** Names the file in an error from the system or a library, which stays as its `cause`. */
export function asInputError(file: string, error: unknown): InputError {
  if (error instanceof InputError) return error;
  const { code, message } = error as NodeJS.ErrnoException;
  return new InputError(file, SYSTEM_CAUSES[code ?? ''] ?? message, { cause: error });
}
