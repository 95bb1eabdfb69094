import { randomInt } from 'node:crypto';

// Without the characters that are misread as each other: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V.
const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
const INVITE_CODE_LENGTH = 8;

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}
