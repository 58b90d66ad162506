export const INITIAL_SCHEMA = `
CREATE TABLE profile (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  id TEXT NOT NULL,
  name TEXT,
  avatar_key TEXT NOT NULL,
  birth_date TEXT,
  lifespan_years INTEGER NOT NULL CHECK (lifespan_years BETWEEN 50 AND 120),
  mentor_enabled INTEGER NOT NULL CHECK (mentor_enabled IN (0, 1)),
  morning_reminder TEXT,
  evening_reminder TEXT,
  concepts_read TEXT NOT NULL CHECK (json_valid(concepts_read)),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE journal_values (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL UNIQUE,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  created_at TEXT NOT NULL,
  day_count INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE goals (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  value_id TEXT REFERENCES journal_values (id) ON DELETE SET NULL,
  status TEXT NOT NULL CHECK (status IN ('active', 'achieved', 'dropped')),
  created_at TEXT NOT NULL
) STRICT;

-- AUTOINCREMENT never reuses a position, so Undo can reinsert an action at its old one.
CREATE TABLE actions (
  position INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  goal_id TEXT NOT NULL REFERENCES goals (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  text TEXT NOT NULL
) STRICT;
CREATE INDEX actions_by_date ON actions (date);
CREATE INDEX actions_by_goal ON actions (goal_id, date);

CREATE TABLE days (
  date TEXT PRIMARY KEY,
  value_id TEXT REFERENCES journal_values (id) ON DELETE SET NULL,
  goal_id TEXT REFERENCES goals (id) ON DELETE SET NULL,
  midday_status TEXT CHECK (midday_status IN ('yes', 'no', 'switched')),
  evening_done TEXT CHECK (evening_done IN ('yes', 'partly', 'no')),
  obstacle_appeared INTEGER CHECK (obstacle_appeared IN (0, 1)),
  followed_rule TEXT CHECK (followed_rule IN ('yes', 'no', 'na')),
  updated_at TEXT NOT NULL,
  outcome TEXT NOT NULL,
  obstacle TEXT NOT NULL,
  if_then TEXT NOT NULL,
  if_clause TEXT,
  then_clause TEXT,
  midday_note TEXT,
  avoided TEXT,
  work_done TEXT,
  result TEXT,
  mentor_reply TEXT
) STRICT;
CREATE INDEX days_by_value ON days (value_id, date);
CREATE INDEX days_by_goal ON days (goal_id, date);

-- Apart from days, so that a search scans each day's text once and no other read scans it at all.
CREATE TABLE day_search (
  date TEXT PRIMARY KEY REFERENCES days (date) ON DELETE CASCADE,
  search_text TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- These triggers are the only writers of day_count, which makes reading it independent of journal size.
CREATE TRIGGER count_inserted_day AFTER INSERT ON days WHEN NEW.value_id IS NOT NULL BEGIN
  UPDATE journal_values SET day_count = day_count + 1 WHERE id = NEW.value_id;
END;
CREATE TRIGGER count_deleted_day AFTER DELETE ON days WHEN OLD.value_id IS NOT NULL BEGIN
  UPDATE journal_values SET day_count = day_count - 1 WHERE id = OLD.value_id;
END;
CREATE TRIGGER count_updated_day AFTER UPDATE OF value_id ON days WHEN OLD.value_id IS NOT NEW.value_id BEGIN
  UPDATE journal_values SET day_count = day_count - 1 WHERE id = OLD.value_id;
  UPDATE journal_values SET day_count = day_count + 1 WHERE id = NEW.value_id;
END;

CREATE TABLE custom_questions (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  sort_order INTEGER NOT NULL
) STRICT;

CREATE TABLE custom_answers (
  id TEXT PRIMARY KEY,
  question_id TEXT NOT NULL REFERENCES custom_questions (id),
  date TEXT NOT NULL REFERENCES days (date) ON DELETE CASCADE,
  question_text TEXT NOT NULL,
  text TEXT NOT NULL,
  search_text TEXT NOT NULL,
  UNIQUE (date, question_id)
) STRICT;
CREATE INDEX custom_answers_by_question ON custom_answers (question_id);

CREATE TABLE reviews (
  kind TEXT NOT NULL CHECK (kind IN ('week', 'month', 'year')),
  period_start TEXT NOT NULL,
  period_end TEXT NOT NULL,
  id TEXT NOT NULL UNIQUE,
  status TEXT NOT NULL CHECK (status IN ('draft', 'complete')),
  cause TEXT CHECK (cause IN ('plan', 'self', 'both')),
  created_at TEXT,
  done TEXT NOT NULL,
  not_done TEXT NOT NULL,
  next_outcomes TEXT CHECK (next_outcomes IS NULL OR json_valid(next_outcomes)),
  drop_text TEXT,
  strategy TEXT,
  search_text TEXT NOT NULL,
  PRIMARY KEY (kind, period_start)
) STRICT;
CREATE INDEX reviews_by_status ON reviews (status, period_end);

CREATE TABLE form_drafts (
  date TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('morning', 'midday', 'evening', 'week', 'month', 'year')),
  fields TEXT NOT NULL CHECK (json_valid(fields)),
  PRIMARY KEY (date, kind)
) STRICT;

-- The latest date for which the link to finish an evening was dismissed.
CREATE TABLE evening_dismissal (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  date TEXT NOT NULL
) STRICT;

CREATE TABLE entitlement (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  product TEXT CHECK (product IN ('year', 'month', 'lifetime')),
  expires_at TEXT,
  checked_at TEXT NOT NULL
) STRICT;
`;
