import { createFakeHealthSink } from '../../test/fakes/healthSink';

/** "?health=denied" refuses access, and "?health=unavailable" behaves like Android. */
export function createPreviewHealthSink(options) {
  return createFakeHealthSink({
    isAvailable: options.get('health') !== 'unavailable',
    isPermitted: options.get('health') !== 'denied',
  });
}
