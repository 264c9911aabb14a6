import { countCharacters } from './text';

const MIN_PASSPHRASE_LENGTH = 10;

/** Returns a message for each field that is not acceptable, and null for the others. */
export function findPassphraseErrors(passphrase, confirmation) {
  const isTooShort = countCharacters(passphrase.trim()) < MIN_PASSPHRASE_LENGTH;
  const isMismatch = !isTooShort && passphrase.trim() !== confirmation.trim();
  return {
    passphrase: isTooShort ? `Use at least ${MIN_PASSPHRASE_LENGTH} characters.` : null,
    confirmation: isMismatch ? 'The two passphrases don’t match.' : null,
  };
}
