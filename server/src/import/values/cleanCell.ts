import { decodeHTMLStrict } from 'entities';
import type { Field } from '../fields';
import { collapseWhitespace } from './text';

const EMPTY_VALUE_PATTERN = /^(?:n\/a|null|nan|[-–—]+)$/i;
// Anything but printable ASCII, and the characters that start an HTML tag or entity.
const SPECIAL_CHARACTER_PATTERN = /[^ -~]|[<&]/;
// Control characters other than whitespace, soft hyphens, zero-width spaces and direction marks.
const INVISIBLE_CHARACTER_PATTERN = /[^\P{Cc}\s]|[\u00ad\u200b\u200e\u200f\u2060\ufeff]/gu;
const FULL_WIDTH_CHARACTER_PATTERN = /[\uff01-\uff5e]/g;
// Only formatting tags, so that "Ages <8" and "<Code/> Camp" stay as typed.
const BLOCK_TAG_PATTERN = /(?:<\/?(?:p|br|div|li|ul|ol|h[1-6])(?: [^<>]*)?\/?>\s*)+/gi;
const INLINE_TAG_PATTERN = /<\/?(?:a|b|i|u|em|strong|span|font|sub|sup)(?: [^<>]*=[^<>=]*)?>/gi;

function toPlainText(cell: string): string {
  const text = cell.replace(BLOCK_TAG_PATTERN, '\n').replace(INLINE_TAG_PATTERN, '');
  // Strict decoding needs the final semicolon, so it leaves "&copy=1" in a URL alone.
  return decodeHTMLStrict(text)
    .normalize()
    .replace(FULL_WIDTH_CHARACTER_PATTERN, character => character.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replaceAll('\r', '');
}

/** Removes what exports and pasting leave in a cell. Only a description keeps its line breaks. */
export function cleanCell(cell: string, field: Field): string {
  const plainText = SPECIAL_CHARACTER_PATTERN.test(cell) ? toPlainText(cell) : cell;
  const text = field === 'description' ? plainText.trim() : collapseWhitespace(plainText);
  return EMPTY_VALUE_PATTERN.test(text) ? '' : text;
}
