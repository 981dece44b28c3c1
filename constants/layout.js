// Spacing, radius and size tokens, in points.

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { field: 14, card: 20, panel: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;

// Bottom padding that lets the last row of a list scroll clear of the floating buttons.
export const FLOATING_BUTTON_CLEARANCE = 96;

// Distance between the caret and the keyboard, enough to show the field's error beneath it.
export const KEYBOARD_BOTTOM_OFFSET = 64;

// Font scale limit for bars, badges and keys, whose size cannot follow their text.
export const MAX_COMPACT_FONT_SCALE = 1.3;
