import { createFormatters } from '../../../locales/createFormatters';
import { createTranslator } from '../../../locales/createTranslator';
import { findLanguage, LANGUAGES } from '../../../locales/languages';

const CAPTURED_AT = new Date(2027, 0, 3, 14, 32).toISOString();

function createFormat(code, { uses24HourClock = true } = {}) {
  const language = findLanguage(code);
  return createFormatters(language, createTranslator(language), { uses24HourClock });
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['en', '3 January 2027'],
  ['de', '3. Januar 2027'],
  ['es', '3 de enero de 2027'],
  ['fr', '3 janvier 2027'],
  ['pt', '3 de janeiro de 2027'],
  ['tr', '3 Ocak 2027'],
  ['ru', '3 января 2027 г.'],
  ['ar', '3 يناير 2027'],
  ['hi', '3 जनवरी 2027'],
  ['zh-Hans', '2027年1月3日'],
  ['ja', '2027年1月3日'],
])('formats a date in %s as %s', (code, expectedText) => {
  expect(createFormat(code).date(CAPTURED_AT)).toBe(expectedText);
});

test.each([
  [3, 'Today'],
  [4, 'Yesterday'],
  [5, '3 January 2027'],
])('on %d January, calls 3 January "%s"', (dayOfMonth, expectedText) => {
  jest.useFakeTimers({ now: new Date(2027, 0, dayOfMonth) });

  expect(createFormat('en').day(CAPTURED_AT)).toBe(expectedText);
});

test('formats a date with its time', () => {
  expect(createFormat('en').dateTime(CAPTURED_AT)).toBe('3 Jan 2027, 14:32');
});

test.each([
  ['en', '2:32 PM'],
  ['ja', '午後2:32'],
])("follows the phone's 12-hour clock in %s", (code, expectedText) => {
  expect(createFormat(code, { uses24HourClock: false }).time(CAPTURED_AT)).toBe(expectedText);
});

test.each([
  ['en', '1,234.5'],
  ['de', '1.234,5'],
  ['ar', '1,234.5'],
])('formats a number in %s as %s', (code, expectedText) => {
  expect(createFormat(code).number(1234.5)).toBe(expectedText);
});

test('puts the percent sign first in Turkish', () => {
  expect(createFormat('tr').percent(0.64)).toBe('%64');
});

test.each([
  [0, '0 kB'],
  [999_499, '999 kB'],
  [999_500, '1 MB'],
  [16_137_600, '16.1 MB'],
  [999_950_000, '1 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(createFormat('en').bytes(byteCount)).toBe(expectedText);
});

test.each([
  [0, '1 s left'],
  [9.2, '10 s left'],
  [59.5, 'About 1 minute left'],
  [200, 'About 3 minutes left'],
])('formats %d remaining seconds as %s', (seconds, expectedText) => {
  expect(createFormat('en').timeLeft(seconds)).toBe(expectedText);
});

test.each(LANGUAGES)('needs no Intl API but NumberFormat in $code', ({ code }) => {
  function formatSamples() {
    const format = createFormat(code);
    return [format.dateTime(CAPTURED_AT), format.bytes(1e7), format.timeLeft(200)];
  }
  const expectedTexts = formatSamples();

  jest.replaceProperty(globalThis, 'Intl', { NumberFormat: Intl.NumberFormat });

  expect(formatSamples()).toEqual(expectedTexts);
});
