import { createFakeReminders } from '../../test/fakes/reminders';

/** "?notifications=denied" refuses the permission. */
export function createPreviewReminders(options) {
  return createFakeReminders({ isPermitted: options.get('notifications') !== 'denied' });
}
