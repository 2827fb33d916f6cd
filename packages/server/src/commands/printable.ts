/** Users' text for a terminal: one line, with no escape sequence or change of direction. */
export const printable = (text: string): string => text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');
