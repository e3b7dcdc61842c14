import { normalizeSearchText } from '@domain/common/search-text';

import { getAppServices } from './app-services';
import type { CalendarEntry, CalendarOutcome } from './calendar-types';
import { saveOrShareFile } from './file-sharing';

/** Downloads an .ics file. It is built in the browser, so it needs no connection. */
export async function addToCalendar({ event, place, community }: CalendarEntry): Promise<CalendarOutcome> {
  const { buildCalendar } = await import('@domain/events/icalendar');
  const { serverUrl } = getAppServices();
  await saveOrShareFile({
    fileName: `${normalizeSearchText(event.title).replaceAll(' ', '-') || 'event'}.ics`,
    mimeType: 'text/calendar',
    content: buildCalendar({ events: [event], places: place ? [place] : [], community, serverUrl }).toString(),
  });
  return 'downloaded';
}
