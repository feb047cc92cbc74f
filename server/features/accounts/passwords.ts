import { hash, verify } from '@node-rs/argon2';

// The library's default variant is Argon2id. These costs are OWASP's recommended minimum.
const ARGON2_COSTS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether "ñ" is one code point or two.
const UNICODE_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM), ARGON2_COSTS);
}

/** Takes as long without a `passwordHash`, so timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize(UNICODE_FORM));
  await hashPassword(password);
  return false;
}
