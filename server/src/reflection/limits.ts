// Replies are reduced to these limits and requests are validated against them, so that every mirror
// is a valid input for a report. Lengths are in UTF-16 code units.
export const MAX_THEME_LENGTH = 48;
export const MAX_STATEMENT_LENGTH = 600;
export const MAX_QUOTE_LENGTH = 280;
export const MAX_CITATION_COUNT = 3;
export const MAX_THEME_COUNT = 5;
export const MAX_PARAGRAPH_COUNT = 4;
export const MAX_GROWTH_NOTE_COUNT = 3;
export const MIN_PERSPECTIVE_CHECK_COUNT = 2;
export const MAX_PERSPECTIVE_CHECK_COUNT = 4;
export const MAX_KNOWN_THEME_COUNT = 30;
export const MAX_THEME_FIGURE_COUNT = 20;
