import { createDateFormatter } from '../../domain/dateFormatter';
import { useServices } from '../../stores/context';

// Intl formatters are slow to construct, and every list row uses this hook.
const formattersByPreferences = new Map();

export function useDateFormatter() {
  const preferences = useServices().locale.getPreferences();
  const key = `${preferences.languageTag} ${preferences.uses24HourClock}`;
  if (!formattersByPreferences.has(key)) {
    formattersByPreferences.set(key, createDateFormatter(preferences));
  }
  return formattersByPreferences.get(key);
}
