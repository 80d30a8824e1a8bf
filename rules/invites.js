/** Omits 0, 1, I, L and O, which are confused when a code is read aloud or copied by hand. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** Reads a code in any case and grouping, or from pasted text with an invite link. Null otherwise. */
export function parseInviteCode(text) {
  const folded = text.normalize('NFKC');
  const codeInLink = /\/join\/([\w-]+)/.exec(folded)?.[1];
  const code = (codeInLink ?? folded).replace(/[\s-]/g, '').toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
