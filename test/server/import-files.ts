import writeXlsxFile from 'write-excel-file/universal-single-thread';

import type { ImportKind } from '@domain/import/schema';

import { buildGeoJsonFile } from '../builders/geojson';
import type { TestCommunity } from './fixtures';

export interface TestFile {
  name: string;
  buffer: Buffer;
}

export function buildCsvFile(...lines: string[]): TestFile {
  return { name: 'list.csv', buffer: Buffer.from(lines.join('\n')) };
}

export function buildGeoJsonUpload(...features: object[]): TestFile {
  return {
    name: 'list.geojson',
    buffer: buildGeoJsonFile(features.map((feature) => ({ type: 'Feature', ...feature }))),
  };
}

export async function buildXlsxFile(
  rowsBySheet: Record<string, (string | number | Date | null)[][]>
): Promise<TestFile> {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' }));
  const blob = await writeXlsxFile(sheets).toBlob();
  return { name: 'list.xlsx', buffer: Buffer.from(await blob.arrayBuffer()) };
}

/** Posts `file` as the community's editor. Add `.query({ preview: true })` for a preview. */
export function postImport(
  community: TestCommunity,
  kind: ImportKind,
  file: TestFile,
  fields: Record<string, string> = {}
) {
  return community.editor.client
    .post(`${community.path}/${kind}/import`)
    .field(fields)
    .attach('file', file.buffer, file.name);
}
