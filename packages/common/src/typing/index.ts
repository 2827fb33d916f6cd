export { readTypedDate, type TypedDate } from './date';
export { asciiDigits, cleanText, foldForSearch } from './text';
