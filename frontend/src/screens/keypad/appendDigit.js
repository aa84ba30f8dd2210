import { MAX_POINT_CODE } from '@meandros/protocol';

const MAX_DIGIT_COUNT = String(MAX_POINT_CODE).length;

/** A leading zero takes no position, and a fifth digit is ignored. */
export function appendDigit(digits, digit) {
  const isLeadingZero = digits === '' && digit === '0';
  return isLeadingZero || digits.length === MAX_DIGIT_COUNT ? digits : digits + digit;
}
