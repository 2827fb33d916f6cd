/** The phone scales points by the user's text size. */
export const textSize = (points: number): number => points;
