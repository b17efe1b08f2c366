import { z } from 'zod';

export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}(?!\\d)`);

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/, error: 'account.errors.invalidEmail' })),
});

/** Returns the sign-in code, or its first digits, in typed or pasted `text`. */
export function extractCode(text) {
  return text.match(WHOLE_CODE_PATTERN)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Reports whether `value` is a path in the app. A link can set a route parameter to any URL. */
export const isAppPath = (value) => typeof value === 'string' && /^\/(?![/\\])/.test(value);
