/** In rem, which follows the browser's text size where pixels do not. React Native's type is a number. */
export const textSize = (points: number): number => `${points / 16}rem` as unknown as number;
