/** The check digit of ICAO Doc 9303 part 3: weights 7, 3, 1; A is 10 and a filler is 0. */
export function checkDigit(characters: string): string {
  const sum = [...characters].reduce((total, character, index) => {
    const value = character === '<' ? 0 : parseInt(character, 36);
    return total + value * Number('731'.charAt(index % 3));
  }, 0);
  return String(sum % 10);
}
