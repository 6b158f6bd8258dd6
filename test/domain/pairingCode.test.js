import fc from 'fast-check';
import {CodedError} from '../../src/domain/CodedError';
import {formatPairingCode, parsePairingCode} from '../../src/domain/pairingCode';

const PROFILE_ID = '0b9f3c1e-52a7-4d18-9c64-7e2f81d0a6b5';
const HALF = new Uint8Array(16).fill(7);
const FIELDS = {v: 1, pid: PROFILE_ID, n: 'Maya', h: 'BwcHBwcHBwcHBwcHBwcHBw=='};

const createCode = changes => JSON.stringify({...FIELDS, ...changes});

const getOutcome = text => {
  try {
    return parsePairingCode(text);
  } catch (error) {
    return error;
  }
};

test('formats a code as JSON with the fields v, pid, n and h', () => {
  expect(formatPairingCode({profileId: PROFILE_ID, name: 'Maya', half: HALF})).toBe(createCode());
});

test('parses a code', () => {
  expect(parsePairingCode(createCode())).toEqual({profileId: PROFILE_ID, name: 'Maya', half: HALF});
});

test('parses a code with a name of 30 long emoji', () => {
  const name = '👨‍👩‍👧‍👦'.repeat(30);
  expect(parsePairingCode(createCode({n: name})).name).toBe(name);
});

test('drops control and direction-override characters from the name', () => {
  expect(parsePairingCode(createCode({n: '\u202eMa\u0000ya'})).name).toBe('Maya');
});

test.each([
  ['a URL', 'https://example.com/menu', 'CODE_FOREIGN'],
  ['other JSON', '{"v":1,"ticket":7}', 'CODE_FOREIGN'],
  ['the JSON null', 'null', 'CODE_FOREIGN'],
  ['a newer version', createCode({v: 2}), 'CODE_NEWER_VERSION'],
  ['more than 1 KB', createCode({padding: 'x'.repeat(1024)}), 'CODE_TOO_LARGE'],
  ['a short half', createCode({h: 'BwcH'}), 'CODE_MALFORMED'],
  ['an invalid profile id', createCode({pid: '../x'}), 'CODE_MALFORMED'],
  ['an empty name', createCode({n: ' '}), 'CODE_MALFORMED'],
  ['a name of 31 letters', createCode({n: 'a'.repeat(31)}), 'CODE_MALFORMED'],
])('refuses %s', (description, text, expectedCode) => {
  expect(getOutcome(text).code).toBe(expectedCode);
});

test('returns a 16-byte half or throws a CodedError for any input', () => {
  const mutatedCodes = fc
    .tuple(fc.constantFrom('v', 'pid', 'n', 'h'), fc.jsonValue())
    .map(([field, value]) => createCode({[field]: value}));
  const splicedCodes = fc
    .tuple(fc.nat(createCode().length), fc.nat(4), fc.string({unit: 'binary'}))
    .map(
      ([index, count, text]) =>
        createCode().slice(0, index) + text + createCode().slice(index + count),
    );
  fc.assert(
    fc.property(
      fc.oneof(fc.string({unit: 'binary'}), fc.json(), mutatedCodes, splicedCodes),
      text => {
        const outcome = getOutcome(text);
        expect(outcome instanceof CodedError || outcome.half?.length === 16).toBe(true);
      },
    ),
    {seed: 1, numRuns: 3000},
  );
});
