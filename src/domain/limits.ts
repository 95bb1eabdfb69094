export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 1_000;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_SIGNATURE_PATH_LENGTH = 20_000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const MAX_PRICE = 100_000_000;
export const MAX_QUANTITY = 100_000;
// The largest amount whose hundredths a JSON number carries exactly is about 9e13.
export const MAX_INVOICE_TOTAL = 1_000_000_000_000;
export const MAX_INVOICE_LINE_COUNT = 200;
export const MAX_SITE_PHOTO_COUNT = 20;
export const MAX_LIST_LENGTH = 1_000;

export const MAX_PUSH_MUTATION_COUNT = 500;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_PULL_RECORD_COUNT = 1_000;
