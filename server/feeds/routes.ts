import { createNotFoundError } from '../http/api-error';
import type { Route } from '../http/route';
import { findLatestReplacement, getPublishedAlert } from '../public-pages/alert-thread';
import { definePublicRoute } from '../public-pages/public-route';
import { ATOM_MEDIA_TYPE, renderAlertIndex } from './alert-index';
import { buildCapAlert, buildCapCancellation, CAP_MEDIA_TYPE } from './cap-message';
import { renderEventFeed, renderEventFile } from './event-calendar';

export const feedRoutes: Route[] = [
  definePublicRoute({
    path: '/events.ics',
    summary: 'List events as iCalendar',
    mediaType: 'text/calendar',
    renderBody: renderEventFeed,
  }),
  definePublicRoute({
    path: '/events/:itemId/event.ics',
    summary: 'Get one event as iCalendar',
    mediaType: 'text/calendar',
    renderBody: (scope, { itemId }) => renderEventFile(scope, itemId),
  }),
  definePublicRoute({
    path: '/alerts.atom',
    summary: 'List recent CAP messages as Atom',
    mediaType: ATOM_MEDIA_TYPE,
    renderBody: renderAlertIndex,
  }),
  definePublicRoute({
    path: '/alerts/:itemId/cap.xml',
    summary: 'Get an alert as a CAP 1.2 message',
    mediaType: CAP_MEDIA_TYPE,
    renderBody: (scope, { itemId }) => ({ body: buildCapAlert(scope, getPublishedAlert(scope, itemId)) }),
  }),
  definePublicRoute({
    path: '/alerts/:itemId/cancel.xml',
    summary: 'Get the CAP 1.2 cancellation of an alert that was withdrawn without a replacement',
    mediaType: CAP_MEDIA_TYPE,
    renderBody(scope, { itemId }) {
      const alert = getPublishedAlert(scope, itemId);
      if (alert.state !== 'withdrawn' || findLatestReplacement(scope, alert)) throw createNotFoundError();
      return { body: buildCapCancellation(scope, alert) };
    },
  }),
];
