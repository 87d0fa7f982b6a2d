import { getPasswordError } from '@apronlog/domain';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 10;

export function hashPassword(password) {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password, passwordHash) {
  // bcrypt would compare only the first 72 bytes.
  if (getPasswordError(password)?.code === 'too_long') return false;
  if (passwordHash) return bcrypt.compare(password, passwordHash);
  await hashPassword(password);
  return false;
}
