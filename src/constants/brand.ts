/** The pulse mark as an SVG path on a 100 by 100 tile. `npm run generate:images` draws from it. */
export const PULSE_PATH = "M17 54H31L41 29L54 73L63 47L68 54H71M82.9 54H83";
export const PULSE_STROKE_WIDTH = 8;
