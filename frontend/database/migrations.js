/**
 * MIGRATIONS[n] upgrades the schema from version n to n + 1. Never edit a released migration.
 * Instants are epoch milliseconds; local_date and local_time are the wall clock at save.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    install_id TEXT NOT NULL,
    onboarded INTEGER NOT NULL DEFAULT 0,
    focus TEXT,
    health_sync INTEGER NOT NULL DEFAULT 0,
    reminder_time TEXT,
    app_lock INTEGER NOT NULL DEFAULT 0,
    last_backup_at INTEGER
  ) STRICT;

  CREATE TABLE session_logs (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    listened_sec INTEGER NOT NULL CHECK (listened_sec >= 60),
    completed INTEGER NOT NULL,
    health_synced INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX session_logs_by_date ON session_logs (local_date, started_at);
  CREATE INDEX session_logs_unsynced ON session_logs (started_at) WHERE health_synced = 0;

  -- The session being played. It becomes the session_logs row with the same id.
  CREATE TABLE playback_progress (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    listened_sec INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 24),
    name_key TEXT NOT NULL UNIQUE,
    search_text TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE mood_entries (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    local_time TEXT NOT NULL,
    mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
    score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 100),
    health_synced INTEGER NOT NULL,
    import_key TEXT,
    emotions TEXT NOT NULL CHECK (json_array_length(emotions) <= 5),
    gratitude TEXT NOT NULL CHECK (json_array_length(gratitude) <= 3),
    search_text TEXT NOT NULL,
    note TEXT
  ) STRICT;
  CREATE INDEX mood_entries_by_date ON mood_entries (local_date, created_at, id);
  CREATE INDEX mood_entries_by_instant ON mood_entries (created_at, mood);
  CREATE INDEX mood_entries_unsynced ON mood_entries (created_at) WHERE health_synced = 0;
  CREATE INDEX mood_entries_with_gratitude ON mood_entries (created_at) WHERE gratitude <> '[]';
  CREATE INDEX mood_entries_by_import_key ON mood_entries (import_key) WHERE import_key IS NOT NULL;

  -- entry_date and entry_instant copy local_date and created_at, to page a tag's entries by index.
  CREATE TABLE mood_entry_tags (
    entry_id TEXT NOT NULL REFERENCES mood_entries (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    entry_date TEXT NOT NULL,
    entry_instant INTEGER NOT NULL,
    PRIMARY KEY (entry_id, tag_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX mood_entry_tags_by_tag ON mood_entry_tags (tag_id, entry_date, entry_instant);

  -- Deleted mood entries whose Apple Health samples may still exist.
  CREATE TABLE health_deletions (mood_entry_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TABLE journal_entries (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    local_time TEXT NOT NULL,
    prompt_id TEXT,
    mood_entry_id TEXT UNIQUE REFERENCES mood_entries (id) ON DELETE SET NULL,
    title TEXT,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL CHECK (length(body) <= 20000)
  ) STRICT;
  CREATE INDEX journal_entries_by_date ON journal_entries (local_date, created_at, id);

  CREATE TABLE journal_entry_tags (
    entry_id TEXT NOT NULL REFERENCES journal_entries (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    entry_date TEXT NOT NULL,
    entry_instant INTEGER NOT NULL,
    PRIMARY KEY (entry_id, tag_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX journal_entry_tags_by_tag ON journal_entry_tags (tag_id, entry_date, entry_instant);

  -- Unsaved form input as JSON.
  CREATE TABLE drafts (id TEXT PRIMARY KEY, content TEXT NOT NULL) STRICT;

  CREATE TABLE favorites (
    id TEXT PRIMARY KEY,
    target_type TEXT NOT NULL CHECK (target_type IN ('session', 'prompt')),
    target_id TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    UNIQUE (target_type, target_id)
  ) STRICT;

  CREATE TABLE badges (
    id TEXT PRIMARY KEY,
    code TEXT NOT NULL UNIQUE,
    unlocked_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE chat_messages (
    id TEXT PRIMARY KEY,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    suggested_session_ids TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('sent', 'pending', 'failed'))
  ) STRICT;
  CREATE INDEX chat_messages_by_instant ON chat_messages (created_at, id);
  CREATE INDEX chat_messages_pending ON chat_messages (id) WHERE status = 'pending';
  `,
];
