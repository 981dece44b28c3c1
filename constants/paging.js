// The rows that a list loads before the user scrolls: about two screens of a tablet's grid.

export const FIRST_PAGE_ROW_COUNT = 40;
