const LOCAL_HOST_PATTERN =
  /^(localhost|.+\.local|(10\.\d+|127\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+)$/;

/**
 * Throws unless a phone build can reach a server at `text`.
 * @param {string | undefined} text The value of EXPO_PUBLIC_SERVER_URL.
 * @returns {URL}
 */
function parseServerUrl(text) {
  if (!text) {
    throw new Error(
      'EXPO_PUBLIC_SERVER_URL is not set. Add EXPO_PUBLIC_SERVER_URL=https://<host> to .env.local.',
    );
  }
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must have the form https://<host>[:<port>], but is "${text}".`,
    );
  }
  if (url.protocol === 'http:' && !LOCAL_HOST_PATTERN.test(url.hostname)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must use HTTPS, because ${url.hostname} is not a private IPv4 address or a .local name.`,
    );
  }
  return url;
}

module.exports = { parseServerUrl };
