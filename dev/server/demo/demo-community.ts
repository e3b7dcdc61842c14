import type { AlertFormValues } from '@domain/alerts/input';
import type { CommunityCreateFormValues } from '@domain/communities/input';
import type { ContactFormValues } from '@domain/contacts/input';
import type { EventFormValues } from '@domain/events/input';
import type { NewsFormValues } from '@domain/news/input';
import type { PlaceFormValues, PlaceStatusInput } from '@domain/places/input';

/** Returns an SVG document. */
export type DrawSvg = () => string;

/** Times are relative to the moment of seeding, so the content is current on any date. */
interface Backdated {
  hoursAgo: number;
}

export interface DemoNewsItem
  extends Backdated, Pick<NewsFormValues, 'title' | 'bodyHtml' | 'status' | 'imageDescription'> {
  drawImage?: DrawSvg;
}

export interface DemoPlace extends Pick<PlaceFormValues, 'name' | 'category' | 'accessNotes' | 'openingHours'> {
  /** Relative to the community's centre. */
  offsetMetres: [east: number, north: number];
  statusReport?: Backdated & PlaceStatusInput;
}

export type DemoSchedule =
  | { type: 'timed'; dayOffset: number; startTime: string; endTime: string; weekCount?: number }
  | { type: 'allDay'; dayOffset: number; dayCount: number }
  | { type: 'inProgress'; durationHours: number };

export interface DemoEvent extends Pick<
  EventFormValues,
  'title' | 'description' | 'category' | 'locationText' | 'organiser' | 'status'
> {
  schedule: DemoSchedule;
  /** The `name` of a place in the same community. */
  placeName?: string;
}

/** An update or all-clear replaces the preceding alert in the list. */
export type DemoAlert = Backdated &
  Pick<AlertFormValues, 'severity' | 'title' | 'message' | 'durationMinutes' | 'type' | 'state'>;

export interface DemoCommunity {
  details: Omit<CommunityCreateFormValues, 'adminEmail'>;
  drawLogo?: DrawSvg;
  news: DemoNewsItem[];
  places: DemoPlace[];
  events: DemoEvent[];
  contacts: ContactFormValues[];
  /** Oldest first. */
  alerts: DemoAlert[];
}
