import { errorResponseSchema } from '@domain/common/api-error';
import { ERROR_STATUS_BY_CODE } from '@domain/common/error-codes';
import { previewQuerySchema } from '@domain/common/input';
import { importOptionsSchema } from '@domain/import/input';
import { contactMatchRules, placeMatchRules } from '@domain/import/match-rows';
import {
  contactValuesSchema,
  IMPORT_KINDS,
  IMPORT_MAX_BYTES,
  type ImportKind,
  importResultSchema,
  placeValuesSchema,
} from '@domain/import/schema';
import { MEMBER_ROLES } from '@domain/members/schema';
import { getDistanceWarning } from '@domain/places/input';

import { authorizeRequest } from '../accounts/access';
import { getCommunity } from '../communities/store';
import { contactsDefinition } from '../contacts/definition';
import { parseFileInWorker } from '../files/file-tasks';
import { defineCommunityRoute, type Route } from '../http/route';
import { getUploadedFile } from '../http/upload';
import { formatCount } from '../lib/format-count';
import { placesDefinition } from '../places/definition';
import { type ImportRequest, importRows, type ImportSummary } from './import-rows';
import type { ParsedFile } from './parse-file';

const placesImport = {
  content: placesDefinition,
  valuesSchema: placeValuesSchema,
  matchRules: placeMatchRules,
  getDistanceWarning,
};
const contactsImport = {
  content: contactsDefinition,
  valuesSchema: contactValuesSchema,
  matchRules: contactMatchRules,
};

const IMPORTERS: { [Kind in ImportKind]: (request: ImportRequest, file: ParsedFile<Kind>) => ImportSummary } = {
  places: (request, file) => importRows(placesImport, request, file),
  contacts: (request, file) => importRows(contactsImport, request, file),
};

function defineImportRoute<Kind extends ImportKind>(kind: Kind): Route {
  return defineCommunityRoute({
    method: 'post',
    path: `/${kind}/import`,
    summary: `Import ${kind} from a file, all or nothing. A save with problems answers 400, with the same body and an error`,
    access: MEMBER_ROLES,
    query: previewQuerySchema,
    body: importOptionsSchema,
    maxUploadBytes: IMPORT_MAX_BYTES,
    response: importResultSchema.extend(errorResponseSchema.partial().shape),
    handleRequest: async ({
      context,
      community: { id: communityId },
      caller,
      request,
      response,
      query,
      body: options,
    }) => {
      const { originalname: fileName, buffer: bytes } = getUploadedFile(request);
      const file = await parseFileInWorker({ kind, fileName, bytes, options });

      // The community or the caller's role may have been deleted while the file was parsed.
      const community = getCommunity(context.database, communityId);
      authorizeRequest(context, request, MEMBER_ROLES, communityId);

      const writeRequest = { context, community, accountId: caller.account.id };
      const result = { ...IMPORTERS[kind]({ writeRequest, options, isPreview: query.preview }, file), ...file.layout };
      if (query.preview || result.problems.length === 0) return result;

      response.status(ERROR_STATUS_BY_CODE.invalid_input);
      const message = `Nothing was saved, because the file has ${formatCount(result.problems.length, 'problem')}.`;
      return { error: { code: 'invalid_input', message }, ...result };
    },
  });
}

export const importRoutes: Route[] = IMPORT_KINDS.map(defineImportRoute);
