import { CountCard } from './CountCard';

const COLLECTION_ROWS = [
  { collection: 'journalEntries', icon: 'notebook-outline', label: 'Journal entries' },
  { collection: 'moodEntries', icon: 'emoticon-happy-outline', label: 'Moods' },
  { collection: 'sessionLogs', icon: 'headphones', label: 'Sessions' },
  { collection: 'tags', icon: 'tag-outline', label: 'Tags' },
  { collection: 'favorites', icon: 'heart-outline', label: 'Favorites' },
  { collection: 'badges', icon: 'medal-outline', label: 'Badges' },
  { collection: 'chatMessages', icon: 'chat-processing-outline', label: 'Coach messages' },
];

/** counts is keyed by the collections of a backup. */
export function RecordCountCard({ title, counts }) {
  const rows = COLLECTION_ROWS.map((row) => ({ ...row, count: counts[row.collection] }));
  return <CountCard title={title} rows={rows} />;
}
