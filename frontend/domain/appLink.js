/** The links through which widgets and the reminder open the app. app.json declares the scheme. */

export const TODAY_URL = 'stillmere://today';
const PLAYER_URL_PREFIX = 'stillmere://player/';

export function buildPlayerUrl(sessionId) {
  return PLAYER_URL_PREFIX + sessionId;
}

/**
 * Returns null for any other URL, such as the development client's. sessionId is not validated.
 * @returns {{screen: 'Today'} | {screen: 'Player', sessionId: string} | null}
 */
export function parseAppLink(url) {
  const [path] = url.split(/\/?(?:[?#]|$)/, 1);
  if (path === TODAY_URL) return { screen: 'Today' };
  if (!path.startsWith(PLAYER_URL_PREFIX)) return null;
  return { screen: 'Player', sessionId: path.slice(PLAYER_URL_PREFIX.length) };
}
