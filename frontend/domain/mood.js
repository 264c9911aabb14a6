export const MOOD_LABELS = { 1: 'Awful', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' };
export const MOODS = [1, 2, 3, 4, 5];

export const MAX_EMOTION_COUNT = 5;
export const MAX_GRATITUDE_COUNT = 3;
export const MAX_GRATITUDE_LENGTH = 500;
export const MAX_NOTE_LENGTH = 20_000;
const MAX_SCORED_GRATITUDE_COUNT = 2;

const PLEASANT_EMOTIONS = [
  'calm',
  'grateful',
  'hopeful',
  'proud',
  'content',
  'happy',
  'excited',
  'confident',
  'relieved',
];
const UNPLEASANT_EMOTIONS = [
  'tired',
  'anxious',
  'stressed',
  'sad',
  'overwhelmed',
  'lonely',
  'frustrated',
  'angry',
  'guilty',
];
export const EMOTIONS = [...PLEASANT_EMOTIONS, ...UNPLEASANT_EMOTIONS];

export function getEmotionLabel(emotion) {
  return emotion[0].toUpperCase() + emotion.slice(1);
}

/** Lists every emotion, starting with those that usually accompany the mood. */
export function orderEmotionsForMood(mood) {
  if (mood >= 4) return EMOTIONS;
  if (mood === 1 || mood === 2) return [...UNPLEASANT_EMOTIONS, ...PLEASANT_EMOTIONS];
  return PLEASANT_EMOTIONS.flatMap((emotion, index) => [emotion, UNPLEASANT_EMOTIONS[index]]);
}

function removeBlankLines(lines) {
  return lines.map((line) => line.trim()).filter(Boolean);
}

export function computeScoreParts(mood, gratitude) {
  return {
    moodPoints: Math.round(((mood - 1) / 4) * 80),
    gratitudePoints: 10 * Math.min(removeBlankLines(gratitude).length, MAX_SCORED_GRATITUDE_COUNT),
  };
}

export function computeScore(mood, gratitude) {
  const { moodPoints, gratitudePoints } = computeScoreParts(mood, gratitude);
  return moodPoints + gratitudePoints;
}

/**
 * Builds a storable MoodEntry. createdAt, localDate and localTime say when the mood was felt;
 * updatedAt says when it was last saved. importKey identifies the source row of an import.
 */
export function buildMoodEntry({
  id,
  createdAt,
  updatedAt = createdAt,
  localDate,
  localTime,
  mood,
  emotions = [],
  tagIds = [],
  note = null,
  gratitude = [],
  healthSynced = false,
  importKey = null,
}) {
  return {
    id,
    createdAt,
    updatedAt,
    localDate,
    localTime,
    mood,
    emotions,
    tagIds,
    note: note?.trim() || null,
    gratitude: removeBlankLines(gratitude),
    score: computeScore(mood, gratitude),
    healthSynced,
    importKey,
  };
}
