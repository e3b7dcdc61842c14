import { PassThrough, Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import type { Community } from '@domain/communities/schema';
import type { SyncKind } from '@domain/sync/schema';

import { alertsTable } from '../alerts/table';
import { contactsTable } from '../contacts/table';
import { listItems } from '../content/table';
import type { ServerContext } from '../context';
import { eventsTable } from '../events/table';
import { guidanceTable } from '../guidance/table';
import { findImageData } from '../media/store';
import { newsTable } from '../news/table';
import { findOutline } from '../outline/store';
import { placesTable } from '../places/table';
import { buildWorkbooks, CONTACT_COLUMNS, PLACE_COLUMNS } from './workbooks';

/** Reads the image only when the download reaches it, so that a large archive is never held in memory. */
function addImage({ database }: ServerContext, zipFile: ZipFile, url: string): void {
  zipFile.addReadStreamLazy(url.slice(1), { compress: false }, (provideStream) => {
    try {
      const data = findImageData(database, url);
      if (!data) throw new Error(`Image ${url} was deleted during the export.`);
      provideStream(null, Readable.from(data));
    } catch (error) {
      zipFile.emit('error', error);
    }
  });
}

/** A zip of all the community's content, drafts included. It holds no accounts and no subscriptions. */
export async function createArchive(context: ServerContext, community: Community): Promise<Readable> {
  const content = {
    community,
    news: listItems(context, newsTable, community.id),
    events: listItems(context, eventsTable, community.id),
    places: listItems(context, placesTable, community.id),
    contacts: listItems(context, contactsTable, community.id),
    guidance: listItems(context, guidanceTable, community.id),
    alerts: listItems(context, alertsTable, community.id),
    outline: findOutline(context, community.id),
  } satisfies Record<SyncKind, unknown>;
  const workbooks = {
    ...(await buildWorkbooks('places', PLACE_COLUMNS, content.places)),
    ...(await buildWorkbooks('contacts', CONTACT_COLUMNS, content.contacts)),
  };
  const imageUrls = new Set([community.logoUrl, ...content.news.map(({ imageUrl }) => imageUrl)]);

  const zipFile = new ZipFile();
  const archive = zipFile.outputStream.pipe(new PassThrough());
  zipFile.on('error', (error: Error) => archive.destroy(error));

  for (const [fileName, workbook] of Object.entries(workbooks)) zipFile.addBuffer(workbook, fileName);
  for (const [kind, data] of Object.entries(content)) {
    zipFile.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), `data/${kind}.json`);
  }
  for (const url of imageUrls) if (url) addImage(context, zipFile, url);
  zipFile.end();
  return archive;
}
