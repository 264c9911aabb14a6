import { buildPlayerUrl, parseAppLink } from '../../frontend/domain/appLink';

test.each(['', '/', '?source=widget', '/#top'])('a Player link may end with "%s"', (suffix) => {
  expect(parseAppLink(buildPlayerUrl('slow-body-scan') + suffix)).toEqual({
    screen: 'Player',
    sessionId: 'slow-body-scan',
  });
});

test.each([
  'stillmere://',
  'stillmere://player/',
  'stillmere://expo-development-client/?url=stillmere://today',
  'https://example.com/player/slow-body-scan',
])('%s is not an app link', (url) => {
  expect(parseAppLink(url)).toBeNull();
});
