// An account is a user and the one kitchen that they own.

const SELECT_ACCOUNT = `
  SELECT users.id AS "userId", kitchens.id AS "kitchenId", email, password_hash AS "passwordHash",
    email_confirmed_at IS NOT NULL AS "isEmailConfirmed", token_version AS "tokenVersion"
  FROM users JOIN kitchens ON owner_user_id = users.id
  WHERE email = $1`;

export async function findAccount(database, email) {
  const { rows } = await database.query(SELECT_ACCOUNT, [email]);
  return rows[0];
}

/** Like `findAccount`, and holds the kitchen's row lock until the transaction of `client` ends. */
export async function lockAccount(client, email) {
  const { rows } = await client.query(`${SELECT_ACCOUNT} FOR UPDATE OF kitchens`, [email]);
  return rows[0];
}

/** Returns `{ userId, kitchenId, tokenVersion }`, or undefined when `email` is taken. */
export async function insertAccount(database, { email, passwordHash, trialEndsAt }) {
  const { rows } = await database.query(
    `WITH new_user AS (
      INSERT INTO users (email, password_hash) VALUES ($1, $2)
      ON CONFLICT (email) DO NOTHING RETURNING id
    )
    INSERT INTO kitchens (owner_user_id, trial_ends_at) SELECT id, $3 FROM new_user
    RETURNING owner_user_id AS "userId", id AS "kitchenId", token_version AS "tokenVersion"`,
    [email, passwordHash, trialEndsAt],
  );
  return rows[0];
}

/** Returns false when the email was confirmed already. */
export async function markEmailConfirmed(database, userId) {
  const { rowCount } = await database.query(
    'UPDATE users SET email_confirmed_at = now() WHERE id = $1 AND email_confirmed_at IS NULL',
    [userId],
  );
  return rowCount === 1;
}

/** Stores `passwordHash`, which may be null, and revokes every token. Returns the token version. */
export async function replaceCredentials(database, userId, passwordHash) {
  const { rows } = await database.query(
    `WITH updated_user AS (UPDATE users SET password_hash = $2 WHERE id = $1)
    UPDATE kitchens SET token_version = token_version + 1 WHERE owner_user_id = $1
    RETURNING token_version`,
    [userId, passwordHash],
  );
  return rows[0].token_version;
}

/** Cascades to the kitchen, its records and files, and the refresh tokens. */
export async function deleteAccount(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
