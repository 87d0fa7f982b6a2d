/** Appends `path` and `query` to `baseUrl`, which may have a path or be a bare scheme. */
export function buildUrl(baseUrl, path, query) {
  const separator = baseUrl.endsWith('/') ? '' : '/';
  return `${baseUrl}${separator}${path}?${new URLSearchParams(query)}`;
}
