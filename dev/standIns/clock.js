import { createClock } from '../../frontend/device/clock';
import { createMoment } from '../../frontend/domain/localDay';

/** The real clock, shifted so that the page loads at the ISO time in "?now=". */
export function createPreviewClock(options) {
  const clock = createClock();
  const offsetMs = options.has('now') ? Date.parse(options.get('now')) - Date.now() : 0;
  return {
    getMoment() {
      const { instant, timeZone } = clock.getMoment();
      return createMoment(instant + offsetMs, timeZone);
    },
  };
}
