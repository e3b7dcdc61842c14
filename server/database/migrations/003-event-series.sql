-- The rule that each series was created with. Its occurrences are ordinary rows of events.
CREATE TABLE event_series (
  community_id TEXT NOT NULL REFERENCES communities ON DELETE CASCADE,
  id TEXT NOT NULL,
  recurrence TEXT NOT NULL CHECK (json_valid(recurrence)),
  PRIMARY KEY (community_id, id)
) STRICT, WITHOUT ROWID;
