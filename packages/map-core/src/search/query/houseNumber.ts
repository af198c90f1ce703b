import { splitWords } from '../text/normalize';
import { createPhoneticKey } from '../text/phoneticKey';

export interface AddressReading {
  streetWords: string[];
  houseNumberWords: string[];
}

const MAXIMUM_HOUSE_NUMBER_WORD_COUNT = 3;
const HOUSE_NUMBER_PATTERN =
  /^\d{1,5}[^\d ]{0,3}\d{0,3}( (\d{1,4}[^\d ]?|[^\d ]\d{0,3}|корп|корпус|стр|bis|ter))*$/;
const POSTCODE_PATTERN = /^\d{5,6}$/;
const HOUSE_WORDS = new Set(['д', 'дом', 'no', 'nr', 'house']);

const EXACT_QUALITY = 1;
/** `12` for `12-14` or `12a`. */
const PART_QUALITY = 0.93;
/** `12` for `120`, as while typing. */
const PREFIX_QUALITY = 0.8;

function isNumber(word = ''): boolean {
  return /^\d/.test(word);
}

function removeAddressNoise(words: string[]): string[] {
  const hasSeveralNumbers = words.filter(isNumber).length > 1;
  return words.filter(
    (word, index) =>
      !(hasSeveralNumbers && POSTCODE_PATTERN.test(word)) &&
      !(HOUSE_WORDS.has(word) && isNumber(words[index + 1])),
  );
}

/** Every way to read a query as a street with a house number before or after it. */
export function listAddressReadings(queryWords: string[]): AddressReading[] {
  const words = removeAddressNoise(queryWords);
  const maximumCount = Math.min(
    MAXIMUM_HOUSE_NUMBER_WORD_COUNT,
    words.length - 1,
  );
  const readings: AddressReading[] = [];
  for (let count = 1; count <= maximumCount; count++) {
    readings.push(
      {
        streetWords: words.slice(0, -count),
        houseNumberWords: words.slice(-count),
      },
      {
        streetWords: words.slice(count),
        houseNumberWords: words.slice(0, count),
      },
    );
  }
  return readings.filter(({ houseNumberWords }) =>
    HOUSE_NUMBER_PATTERN.test(houseNumberWords.join(' ')),
  );
}

/** Separates digits from letters and spells letters in Latin, so that `12А` equals `12 a`. */
function splitHouseNumber(words: string[]): string[] {
  return (words.join(' ').match(/\d+|[^\d ]+/g) ?? []).map(part =>
    /^[a-z\d]+$/.test(part) ? part : createPhoneticKey(part[0]),
  );
}

/** The digits that every matching house number contains. */
export function getLeadingDigits(houseNumberWords: string[]): string {
  return splitHouseNumber(houseNumberWords)[0];
}

/** Returns a quality in [0, 1], where 0 is no match. */
export function matchHouseNumber(
  typedWords: string[],
  houseNumber: string,
): number {
  const typed = splitHouseNumber(typedWords).join(' ');
  const listedNumbers = [houseNumber, ...houseNumber.split(/[,;-]/)].map(text =>
    splitHouseNumber(splitWords(text)).join(' '),
  );
  const [whole] = listedNumbers;
  if (whole === typed) {
    return EXACT_QUALITY;
  }
  if (listedNumbers.includes(typed) || whole.startsWith(`${typed} `)) {
    return PART_QUALITY;
  }
  return whole.startsWith(typed) ? PREFIX_QUALITY : 0;
}
