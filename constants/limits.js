// Limits that users can reach. Translations interpolate them by name, as in {{MAX_NAME_LENGTH}}.

export const MAX_INTEGER_DIGIT_COUNT = 12;
export const MAX_FRACTION_DIGIT_COUNT = 8;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_PREFIX_LENGTH = 20;
export const MAX_VALIDITY_DAY_COUNT = 3650;
export const MAX_QUOTE_LINE_COUNT = 1000;
export const MAX_PICKED_PHOTO_COUNT = 100;
export const MAX_PDF_PHOTO_COUNT = 500;
export const MAX_EXPRESSION_LENGTH = 500;
export const MAX_HISTORY_ROW_COUNT = 200;
export const MAX_BACKUP_VALUE_MEGABYTES = 16;
export const MAX_BACKUP_NESTING_DEPTH = 8;
