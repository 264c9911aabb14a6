import { createFakeLinks } from '../../test/fakes/links';

/** "?link=stillmere://player/<sessionId>" launches the preview as a widget tap would. */
export function createPreviewLinks(options) {
  return {
    ...createFakeLinks({ initialUrl: options.get('link') }),
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  };
}
