import {getCanonicalWord} from './vocabulary';

const WORD_PATTERN = /\d+(?:st|nd|rd|th)\b|\d+|\p{L}+/gu;

/** Splits text into lowercase words and numerals, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '')
    .replace(/(\d),(?=\d{3}\b)/g, '$1');
  return plainText.match(WORD_PATTERN) ?? [];
}

/** Splits text into canonical words: "12 N.E. Elm St. #4" gives 12, northeast, elm, street, unit, 4. */
export function tokenize(text: string): string[] {
  const spacedText = text
    .replace(/&/g, ' and ')
    .replace(/#/g, ' unit ')
    .replace(/½|\b1\/2\b|\band a half\b/gi, ' half ');
  return splitWords(spacedText)
    .map(getCanonicalWord)
    .join(' ')
    .replace(/\b(north|south) (east|west)\b/g, '$1$2')
    .replace(/\b(m ?l ?k|(m ?l|martin l) king)\b/g, 'martin luther king')
    .split(' ')
    .filter(Boolean);
}
