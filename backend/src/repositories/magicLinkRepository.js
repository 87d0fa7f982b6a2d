const FROM_VALID_LINK = `
  FROM magic_links WHERE token_hash = $1 AND purpose = $2 AND expires_at > now()`;
const FROM_USER_LINKS = 'FROM magic_links WHERE email = (SELECT email FROM users WHERE id = $1)';

export async function insertLink(database, { tokenHash, purpose, email, lifetimeMinutes }) {
  await database.query(
    `INSERT INTO magic_links (token_hash, purpose, email, expires_at)
    VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
    [tokenHash, purpose, email, lifetimeMinutes],
  );
}

export async function findLinkEmail(database, purpose, tokenHash) {
  const { rows } = await database.query(`SELECT email ${FROM_VALID_LINK}`, [tokenHash, purpose]);
  return rows[0]?.email;
}

/** Like `findLinkEmail`, and deletes the link, so that only one caller gets its email. */
export async function consumeLink(database, purpose, tokenHash) {
  const sql = `DELETE ${FROM_VALID_LINK} RETURNING email`;
  const { rows } = await database.query(sql, [tokenHash, purpose]);
  return rows[0]?.email;
}

export async function deleteUserLinks(database, userId) {
  await database.query(`DELETE ${FROM_USER_LINKS}`, [userId]);
}

export async function deleteUserSignInLinks(database, userId) {
  await database.query(`DELETE ${FROM_USER_LINKS} AND purpose = 'sign-in'`, [userId]);
}

export async function deleteExpiredLinks(database) {
  const { rowCount } = await database.query('DELETE FROM magic_links WHERE expires_at <= now()');
  return rowCount;
}
