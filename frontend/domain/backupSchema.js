/**
 * The records of backup format 1. The limits are those of the database, so that every backup the
 * app writes is valid. Parsing removes fields that are not listed, such as healthSynced.
 */
import { z } from 'zod';
import { FOCUSES } from './focus';
import { MAX_BODY_LENGTH } from './journalEntry';
import { MAX_EMOTION_COUNT, MAX_GRATITUDE_COUNT, MOODS } from './mood';
import { MIN_COUNTED_SEC } from './practice';
import { MAX_TAG_NAME_LENGTH } from './tag';
import { countCharacters } from './text';

const MAX_DATE_MS = 8.64e15;

const id = z.string().min(1);
const instant = z.int().min(-MAX_DATE_MS).max(MAX_DATE_MS);
const localDate = z.iso.date();
const createTextSchema = (maxLength) =>
  z.string().refine((text) => countCharacters(text) <= maxLength);

const entryFields = {
  id,
  createdAt: instant,
  updatedAt: instant,
  localDate,
  localTime: z.iso.time({ precision: -1 }),
  tagIds: z.array(id),
};

const RECORD_SCHEMAS = {
  tags: z.object({ id, name: createTextSchema(MAX_TAG_NAME_LENGTH).min(1), createdAt: instant }),
  moodEntries: z.object({
    ...entryFields,
    mood: z.literal(MOODS),
    score: z.int().min(0).max(100),
    emotions: z.array(z.string().min(1)).max(MAX_EMOTION_COUNT),
    gratitude: z.array(z.string()).max(MAX_GRATITUDE_COUNT),
    note: z.string().nullable(),
    importKey: id.nullable(),
  }),
  journalEntries: z.object({
    ...entryFields,
    title: z.string().nullable(),
    body: createTextSchema(MAX_BODY_LENGTH),
    promptId: id.nullable(),
    moodEntryId: id.nullable(),
  }),
  sessionLogs: z.object({
    id,
    sessionId: id,
    startedAt: instant,
    endedAt: instant,
    localDate,
    listenedSec: z.int().min(MIN_COUNTED_SEC),
    completed: z.boolean(),
  }),
  favorites: z.object({
    id,
    targetType: z.enum(['session', 'prompt']),
    targetId: id,
    createdAt: instant,
  }),
  badges: z.object({ id, code: id, unlockedAt: instant }),
  chatMessages: z.object({
    id,
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    createdAt: instant,
    suggestedSessionIds: z.array(z.string()),
    status: z.enum(['sent', 'pending', 'failed']),
  }),
};

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS);

/** The first line of the payload. */
export const manifestSchema = z.object({ createdAt: instant, localDate, focus: z.enum(FOCUSES) });

/** Every other line of the payload. */
export const batchSchema = z.discriminatedUnion(
  'collection',
  COLLECTIONS.map((collection) =>
    z.object({ collection: z.literal(collection), records: z.array(RECORD_SCHEMAS[collection]) }),
  ),
);

export function sumCounts(countsByCollection) {
  return Object.values(countsByCollection).reduce((total, count) => total + count, 0);
}
