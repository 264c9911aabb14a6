import { validateTagName } from '../../frontend/domain/tag';

test('rule 17: a name is trimmed', () => {
  expect(validateTagName('  Late   night ', [])).toBe('Late night');
});

test.each([
  ['Été', 'été'],
  ['Été', 'E\u0301te\u0301'],
  ['Straße', 'STRASSE'],
  ['Работа', 'РАБОТА'],
])('rule 17: %s collides with %s', (existingName, newName) => {
  expect(() => validateTagName(newName, [{ name: existingName }])).toThrow('already have a tag');
});

test('names that differ by an accent are different tags', () => {
  expect(validateTagName('Rosé', [{ name: 'Rose' }])).toBe('Rosé');
});

test('a blank name is rejected', () => {
  expect(() => validateTagName('  ', [])).toThrow('Give your tag a name');
});

test('25 characters are rejected', () => {
  expect(() => validateTagName('a'.repeat(25), [])).toThrow('24 characters');
});

test('an emoji counts as one character', () => {
  expect(validateTagName('🙂'.repeat(24), [])).toHaveLength(48);
});
