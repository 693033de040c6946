export const GUTTER = 16;
export const TABLET_MIN_WIDTH = 768;
export const SPLIT_PANE_MIN_WIDTH = 992;

/** Maximum content widths, gutters included. */
export const CONTENT_WIDTHS = { reading: 752, wide: 1200 };
export type ContentWidth = keyof typeof CONTENT_WIDTHS;
