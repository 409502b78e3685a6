export const MAX_JOB_TEXT_LENGTH = 20_000;
export const MAX_LINE_COUNT = 500;
export const MAX_DESCRIPTION_LENGTH = 2_000;
/** Notes, terms and payment instructions. */
export const MAX_LONG_TEXT_LENGTH = 5_000;
export const MAX_ADDRESS_LENGTH = 1_000;
export const MAX_SHORT_TEXT_LENGTH = 200;

export const MAX_QUANTITY = 99_999;
export const QUANTITY_DECIMALS = 3;
export const PERCENT_DECIMALS = 4;
export const MAX_AMOUNT_MINOR = 10 ** 12;
export const MAX_DUE_DAYS = 3_650;
export const MAX_SEQUENCE = 999_999_999_999;

export const MAX_LOGO_BYTES = 2 * 1024 * 1024;

export const LIST_PAGE_SIZE = 50;
