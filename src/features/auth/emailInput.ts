export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * 60 * 1000;

const EMAIL_PATTERN = /^[^\s@<>,;]+@[^\s@<>,;.]+(\.[^\s@<>,;.]+)+$/;

export interface EmailLink {
  email: string;
  code: string;
}

/** Returns the lowercase address in `text`, which may be "Name <address>", or null. */
export function parseEmail(text: string): string | null {
  // Address books and chat apps add zero-width and bidirectional marks to copied text.
  const visibleText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const email = (/<(.*)>/.exec(visibleText)?.[1] ?? visibleText).trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Keeps the digits of a typed or pasted code. */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Reads a sign-in link's parameters, in which `account` is the address as base64url. */
export function parseEmailLink({ account, code }: Record<string, unknown>): EmailLink | null {
  if (typeof account !== 'string' || typeof code !== 'string') return null;
  try {
    const email = atob(account.replaceAll('-', '+').replaceAll('_', '/'));
    return EMAIL_PATTERN.test(email) ? { email, code } : null;
  } catch {
    return null;
  }
}
