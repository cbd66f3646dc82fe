import { isUtf8 } from 'node:buffer';

/** The characters of the bytes 0x80 to 0x9F in Windows-1252, where Latin-1 has control codes. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8DŽ\x8F\x90‘’“”•–—˜™š›œ\x9DžŸ';
const FIRST_CONTROL_CODE = 0x80;
const UTF8_LEAD_BYTE = /[\xC2-\xF4]/;
const INVALID_UTF8_BYTE = '\xFF';

function encodeWindows1252(text: string): Buffer {
  const latin1Text = text.replace(/[\u0100-\uFFFF]/g, (character) => {
    const index = WINDOWS_1252_CHARACTERS.indexOf(character);
    return index === -1 ? INVALID_UTF8_BYTE : String.fromCharCode(FIRST_CONTROL_CODE + index);
  });
  return Buffer.from(latin1Text, 'latin1');
}

/** Corrects text that was decoded with the wrong Western character set. */
export function repairEncoding(text: string): string {
  // Website forms often declare UTF-8 as Latin-1, which turns "é" into "Ã©". Real Latin-1 text is
  // practically never valid UTF-8.
  const bytes = UTF8_LEAD_BYTE.test(text) ? encodeWindows1252(text) : null;
  if (bytes && isUtf8(bytes)) return bytes.toString();

  // The TextDecoder of Node 20 reads Windows-1252 as Latin-1, which loses Outlook's curly quotes.
  return text.replace(/[\x80-\x9F]/g, (control) =>
    WINDOWS_1252_CHARACTERS.charAt(control.charCodeAt(0) - FIRST_CONTROL_CODE),
  );
}
