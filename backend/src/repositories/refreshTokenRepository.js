const NEXT_EXPIRY = `now() + interval '90 days'`;

export async function insertRefreshToken(database, tokenHash, session) {
  await database.query(
    `INSERT INTO refresh_tokens (token_hash, user_id, token_version, signed_in_at, expires_at)
    VALUES ($1, $2, $3, $4, ${NEXT_EXPIRY})`,
    [tokenHash, session.userId, session.tokenVersion, session.signedInAt],
  );
}

/** Postpones the expiry of a valid token and returns its session. Otherwise returns undefined. */
export async function extendRefreshToken(database, tokenHash) {
  const { rows } = await database.query(
    `UPDATE refresh_tokens SET expires_at = ${NEXT_EXPIRY}
    FROM kitchens
    WHERE token_hash = $1 AND expires_at > now()
      AND owner_user_id = user_id AND kitchens.token_version = refresh_tokens.token_version
    RETURNING user_id AS "userId", kitchens.id AS "kitchenId",
      kitchens.token_version AS "tokenVersion", signed_in_at AS "signedInAt"`,
    [tokenHash],
  );
  return rows[0];
}

export async function deleteRefreshToken(database, tokenHash) {
  await database.query('DELETE FROM refresh_tokens WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredRefreshTokens(database) {
  const { rowCount } = await database.query('DELETE FROM refresh_tokens WHERE expires_at <= now()');
  return rowCount;
}
