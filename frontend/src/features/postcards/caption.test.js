import { getCaptionLength, limitCaption } from './caption';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('counts an emoji as one character', () => {
  expect(getCaptionLength(`Hi ${FAMILY_EMOJI}🇬🇷`)).toBe(5);
});

test('cuts pasted text without splitting an emoji', () => {
  expect(limitCaption(FAMILY_EMOJI.repeat(100), '')).toBe(FAMILY_EMOJI.repeat(80));
});

test('ignores a character typed into the middle of a full caption', () => {
  const fullCaption = `${'a'.repeat(79)}z`;

  expect(limitCaption(`b${fullCaption}`, fullCaption)).toBe(fullCaption);
});

test('turns line breaks into spaces', () => {
  expect(limitCaption('one\r\ntwo', '')).toBe('one two');
});
