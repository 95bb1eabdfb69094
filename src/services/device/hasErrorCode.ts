/** Expo derives `code` from the native exception: `PrintIncomplete` is `ERR_PRINT_INCOMPLETE`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
