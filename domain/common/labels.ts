/** Display names of enum values. The app loads them into i18next; server pages and printouts read them directly. */
export const labels = {
  severity: { urgent: 'Urgent', warning: 'Warning', info: 'Information', all_clear: 'All clear' },
  alertState: { draft: 'Draft', sent: 'Active', expired: 'Ended', withdrawn: 'Withdrawn' },
  eventCategory: { event: 'Event', activity: 'Activity', meeting: 'Meeting' },
  eventState: { in_progress: 'On now', ended: 'Ended', cancelled: 'Cancelled' },
  placeCategory: {
    defibrillator: 'Defibrillator',
    meeting_point: 'Meeting point',
    warm_space: 'Warm space',
    shelter: 'Shelter',
    other: 'Other',
  },
  placeStatus: { open: 'Open', full: 'Full', closed: 'Closed', out_of_service: 'Out of service' },
  guidanceKind: { power_cut: 'Power cut', severe_weather: 'Severe weather', flooding: 'Flooding', other: 'Other' },
  stepSection: {
    danger: 'Danger: read first',
    general: 'At any time',
    before: 'Before',
    during: 'During',
    after: 'After',
  },
  nation: { england: 'England', scotland: 'Scotland', wales: 'Wales', northern_ireland: 'Northern Ireland' },
} as const;
