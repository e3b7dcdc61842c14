import { labels } from '@domain/common/labels';

import alerts from './en/alerts.json';
import bell from './en/bell.json';
import common from './en/common.json';
import contacts from './en/contacts.json';
import emergency from './en/emergency.json';
import events from './en/events.json';
import home from './en/home.json';
import household from './en/household.json';
import join from './en/join.json';
import map from './en/map.json';
import news from './en/news.json';
import prepare from './en/prepare.json';
import settings from './en/settings.json';

export const residentTranslations = {
  alerts,
  bell,
  common,
  contacts,
  emergency,
  events,
  home,
  household,
  join,
  labels,
  map,
  news,
  prepare,
  settings,
};
