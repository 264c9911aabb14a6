import { getEmotionLabel, MOOD_LABELS } from './mood';

function formatField(label, values) {
  return values.length > 0 ? `${label}: ${values.join(', ')}` : null;
}

function listMoodLines(entry) {
  return [
    `Mood: ${MOOD_LABELS[entry.mood]} (score ${entry.score})`,
    formatField('Emotions', entry.emotions.map(getEmotionLabel)),
    ...entry.gratitude.map((line) => `Grateful for: ${line}`),
  ];
}

function listJournalLines(entry, findPrompt) {
  const prompt = findPrompt(entry.promptId);
  return [entry.title, prompt && `Prompt: ${prompt.text}`];
}

function compareEntries(first, second) {
  if (first.localDate === second.localDate) return first.createdAt - second.createdAt;
  return first.localDate < second.localDate ? -1 : 1;
}

/** Formats every journal entry and mood entry for reading, oldest first, under day headings. */
export function formatJournalAsText(
  { journalEntries, moodEntries, tags },
  { dateFormatter, findPrompt },
) {
  const tagNamesById = new Map(tags.map((tag) => [tag.id, tag.name]));
  const blocks = ['Stillmere journal'];
  let previousDate = null;

  for (const entry of [...moodEntries, ...journalEntries].sort(compareEntries)) {
    if (entry.localDate !== previousDate) {
      const heading = dateFormatter.formatDateWithYear(entry.localDate);
      blocks.push(`\n${heading}\n${'='.repeat(heading.length)}`);
      previousDate = entry.localDate;
    }
    const isMoodEntry = 'mood' in entry;
    const lines = [
      dateFormatter.formatTime(entry.localTime),
      ...(isMoodEntry ? listMoodLines(entry) : listJournalLines(entry, findPrompt)),
      formatField('Tags', entry.tagIds.map((id) => tagNamesById.get(id)).sort()),
      isMoodEntry ? entry.note : entry.body,
    ];
    blocks.push(lines.filter(Boolean).join('\n'));
  }
  return `${blocks.join('\n\n')}\n`;
}
