/** The square spiral of the logo and the printed signs: an SVG path stroked at width 1. */
export const SYMBOL_PATH = 'M0.5 9V0.5H8.5V8.5H2.5V2.5H6.5V6.5H4.5V4';
export const SYMBOL_VIEW_BOX_SIZE = 9;
