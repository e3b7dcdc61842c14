import type { ContentKind } from '@domain/sync/content-kinds';

/** A minimal valid request body for each kind of content, for a community made by `createTestCommunity`. */
export const VALID_INPUTS = {
  news: { title: 'Hall roof repaired', bodyHtml: '<p>The hall reopens on Monday.</p>', status: 'published' },
  events: {
    title: 'Coffee morning',
    description: 'All welcome.',
    category: 'event',
    startsAt: '2090-03-07T10:00:00.000Z',
    endsAt: '2090-03-07T12:00:00.000Z',
    status: 'published',
  },
  places: { name: 'Village hall', category: 'warm_space', lat: 57.201, lng: -3.071 },
  contacts: { name: 'Surgery', category: 'Health', phone: '01632 960123' },
  guidance: { kind: 'flooding', title: 'River levels', steps: ['Move to higher ground.'] },
  alerts: { severity: 'urgent', title: 'Bridge closed', message: 'Use the top road.' },
} satisfies Record<ContentKind, object>;
