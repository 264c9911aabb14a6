export const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';

const quoteField = (text) => `"${text.replaceAll('"', '""')}"`;

export function formatDaylioRow({
  date = '2024-05-14',
  time = '21:05',
  mood = 'good',
  activities = '',
  title = '',
  note = '',
} = {}) {
  const quotedFields = [activities, title, note].map(quoteField);
  return [date, 'May 14', 'Tuesday', time, mood, ...quotedFields].join(',');
}

/** Each row is the fields for formatDaylioRow, or a line of raw text. */
export function createDaylioCsv(...rows) {
  const lines = rows.map((row) => (typeof row === 'string' ? row : formatDaylioRow(row)));
  return [DAYLIO_HEADER, ...lines].join('\n');
}
