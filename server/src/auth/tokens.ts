import { hash, randomBytes } from 'node:crypto';

/** Matches the 32 bytes of `generateToken` in base64url. */
export const TOKEN_PATTERN = /^[\w-]{43}$/;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(text: string): string {
  return hash('sha256', text);
}
