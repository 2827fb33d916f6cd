import { readScannedCode, type ScannedCode } from './scanned-code';

export type Keystroke = Pick<KeyboardEvent, 'key' | 'code' | 'shiftKey' | 'timeStamp'>;

/** A scanner types without pause, so a longer gap starts a new code. */
const PAUSE_MS = 1500;

/** Each key's character on a US keyboard, without Shift and with it. */
const US_SIGNS: Record<string, string> = {
  Minus: '-_',
  Equal: '=+',
  Semicolon: ';:',
  Slash: '/?',
  Period: '.>',
};
const US_SHIFTED_DIGITS = ')!@#$%^&*(';

function onUsKeyboard({ code, shiftKey }: Keystroke): string {
  const last = code.slice(-1);
  if (code.startsWith('Key')) return shiftKey ? last : last.toLowerCase();
  if (code.startsWith('Digit')) return shiftKey ? US_SHIFTED_DIGITS.charAt(Number(last)) : last;
  return US_SIGNS[code]?.charAt(Number(shiftKey)) ?? '';
}

/**
 * Picks out what a handheld scanner types, and gives the code on the Enter or Tab that ends it.
 * Scanners come set for a US keyboard, which a French one garbles, so the keys are read both ways.
 */
export function createHandheldReader(): (stroke: Keystroke) => ScannedCode | null {
  let typed = '';
  let asUs = '';
  let lastAt = 0;
  return (stroke) => {
    if (stroke.timeStamp - lastAt > PAUSE_MS) typed = asUs = '';
    lastAt = stroke.timeStamp;
    if (stroke.key === 'Enter' || stroke.key === 'Tab') {
      const code = readScannedCode(typed) ?? readScannedCode(asUs);
      typed = asUs = '';
      return code;
    }
    if (stroke.key.length === 1) typed += stroke.key;
    asUs += onUsKeyboard(stroke);
    return null;
  };
}
