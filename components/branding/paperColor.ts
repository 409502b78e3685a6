/** A PDF page is white in both themes. */
export const PAPER_COLOR = '#FFFFFF';
