-- Timestamps are UTC in toISOString form, so they compare correctly as text.

CREATE TABLE server_secrets (
  name TEXT PRIMARY KEY,
  value BLOB NOT NULL
) STRICT;

CREATE TABLE communities (
  id TEXT PRIMARY KEY,
  slug TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  area TEXT NOT NULL,
  centre_lat REAL NOT NULL,
  centre_lng REAL NOT NULL,
  logo_url TEXT,
  time_zone TEXT NOT NULL,
  nation TEXT NOT NULL,
  version INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

-- Outlives the community, so that an old poster never leads to a different one.
CREATE TABLE used_slugs (
  slug TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;

CREATE TABLE community_search_terms (
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  term TEXT NOT NULL,
  rank INTEGER NOT NULL,
  sort_name TEXT NOT NULL,
  PRIMARY KEY (community_id, term)
) STRICT, WITHOUT ROWID;
CREATE INDEX community_search_terms_by_term ON community_search_terms (term, rank, sort_name, community_id);

CREATE TABLE revisions (
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  kind TEXT NOT NULL,
  token TEXT NOT NULL,
  PRIMARY KEY (community_id, kind)
) STRICT, WITHOUT ROWID;

CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  password_hash TEXT NOT NULL,
  is_operator INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
  token_hash TEXT NOT NULL UNIQUE,
  previous_token_hash TEXT UNIQUE,
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_account ON sessions (account_id);

-- Keyed by email, because the first operator's link predates the account.
CREATE TABLE password_resets (
  email TEXT PRIMARY KEY,
  token_hash TEXT NOT NULL UNIQUE,
  grants_operator INTEGER NOT NULL,
  expires_at TEXT NOT NULL
) STRICT;

CREATE TABLE members (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  account_id TEXT REFERENCES accounts ON DELETE CASCADE,
  role TEXT NOT NULL CHECK (role IN ('editor', 'admin')),
  invited_email TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  invitation_token_hash TEXT UNIQUE,
  invitation_expires_at TEXT,
  UNIQUE (community_id, invited_email)
) STRICT;
CREATE INDEX members_by_account ON members (account_id);

-- Large columns come last in this table and in media, so that scans skip their overflow pages.
CREATE TABLE news (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  version INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  title TEXT NOT NULL,
  summary TEXT NOT NULL,
  image_url TEXT,
  image_description TEXT,
  status TEXT NOT NULL CHECK (status IN ('draft', 'published')),
  published_at TEXT,
  author_id TEXT,
  body_html TEXT NOT NULL
) STRICT;
CREATE INDEX news_by_creation ON news (community_id, created_at);
CREATE INDEX news_by_publication ON news (community_id, status, published_at);
CREATE INDEX news_by_image ON news (image_url) WHERE image_url IS NOT NULL;

CREATE TABLE places (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  version INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  name TEXT NOT NULL COLLATE NOCASE,
  category TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  access_notes TEXT,
  opening_hours TEXT,
  status TEXT,
  status_note TEXT,
  status_set_at TEXT
) STRICT;
CREATE INDEX places_by_name ON places (community_id, name);

CREATE TABLE events (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  version INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  title TEXT NOT NULL,
  category TEXT NOT NULL,
  starts_at TEXT NOT NULL,
  ends_at TEXT NOT NULL CHECK (ends_at > starts_at),
  all_day INTEGER NOT NULL,
  place_id TEXT REFERENCES places ON DELETE SET NULL,
  location_text TEXT,
  organiser TEXT,
  status TEXT NOT NULL CHECK (status IN ('draft', 'published', 'cancelled')),
  series_id TEXT,
  description TEXT NOT NULL
) STRICT;
CREATE INDEX events_by_start ON events (community_id, starts_at);
CREATE INDEX events_by_end ON events (community_id, ends_at);
CREATE INDEX events_by_place ON events (place_id);
CREATE INDEX events_by_series ON events (community_id, series_id, starts_at);

-- subject_id is a series or a single event whose first publication has been announced.
CREATE TABLE event_announcements (
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  subject_id TEXT NOT NULL,
  PRIMARY KEY (community_id, subject_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE contacts (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  version INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  name TEXT NOT NULL,
  category TEXT NOT NULL,
  phone TEXT,
  web TEXT,
  description TEXT,
  sort_order INTEGER NOT NULL
) STRICT;
CREATE INDEX contacts_by_order ON contacts (community_id, sort_order);

CREATE TABLE guidance (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  version INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  kind TEXT NOT NULL,
  icon TEXT NOT NULL,
  title TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  -- 1 for a starter topic that no manager has saved.
  is_starter INTEGER NOT NULL DEFAULT 0,
  steps TEXT NOT NULL CHECK (json_valid(steps))
) STRICT;
CREATE INDEX guidance_by_order ON guidance (community_id, sort_order);

-- The expired state is derived from expires_at when reading.
CREATE TABLE alerts (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  version INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  severity TEXT NOT NULL,
  title TEXT NOT NULL,
  message TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('draft', 'sent', 'withdrawn')),
  type TEXT NOT NULL,
  replaces_id TEXT,
  duration_minutes INTEGER NOT NULL,
  sent_at TEXT CHECK ((sent_at IS NULL) = (state = 'draft')),
  expires_at TEXT CHECK ((expires_at IS NULL) = (state = 'draft')),
  push_counts TEXT NOT NULL CHECK (json_valid(push_counts)),
  push_result TEXT
) STRICT;
CREATE INDEX alerts_by_sending ON alerts (community_id, sent_at);

-- Pictures live in the database, so that one file is a complete and consistent backup.
CREATE TABLE media (
  url TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  data BLOB NOT NULL
) STRICT;
CREATE INDEX media_by_community ON media (community_id, created_at);

CREATE TABLE map_outlines (
  community_id TEXT PRIMARY KEY REFERENCES communities ON DELETE CASCADE,
  body TEXT NOT NULL CHECK (json_valid(body))
) STRICT;

CREATE TABLE subscriptions (
  secret_hash TEXT PRIMARY KEY,
  last_seen_date TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE subscription_tags (
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  secret_hash TEXT NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  alerts_on INTEGER NOT NULL,
  news_on INTEGER NOT NULL,
  PRIMARY KEY (community_id, secret_hash)
) STRICT, WITHOUT ROWID;
CREATE INDEX subscription_tags_by_subscription ON subscription_tags (secret_hash);
