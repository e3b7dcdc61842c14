-- NULL if the event had already ended at its first publication, or if the time is unknown.
ALTER TABLE event_announcements ADD COLUMN announced_at TEXT;

-- A published event that was never edited still holds the time of its publication.
UPDATE event_announcements SET announced_at = events.updated_at
FROM events
WHERE events.community_id = event_announcements.community_id
  AND coalesce(events.series_id, events.id) = event_announcements.subject_id
  AND events.version = 1 AND events.status = 'published' AND events.ends_at > events.updated_at;
