import type { FastifyInstance } from 'fastify';
import { addAccountRoutes } from './accounts/accountRoutes';
import { findReader } from './accounts/sessions';
import { addAdminRoutes } from './admin/adminRoutes';
import { addArticleRoutes } from './articles/articleRoutes';
import { openIndex, openMatcher } from './articles/matchIndex/openIndex';
import { addCatalogRoutes } from './catalog/catalogRoutes';
import { findCurator } from './catalog/curatorTokens';
import type { Context } from './db/store';
import { addFeedRoutes } from './feed/feedRoutes';
import { addReadRoutes } from './feed/readRoutes';
import { createApi } from './http/api';
import { addOpenApi, addWebApp, createServer } from './http/createServer';
import { addHealthRoute } from './http/health';
import { addAtomRoutes } from './library/atomRoutes';
import { addExportRoute } from './library/exportRoutes';
import { addDeviceRoutes } from './notifications/deviceRoutes';
import { addPickRoutes } from './picks/pickRoutes';
import { addPreferenceRoutes } from './preferences/preferenceRoutes';
import { addSavedRoutes } from './saved/savedRoutes';
import { addSearchRoutes } from './search/searchRoutes';
import { openTextIndex } from './textIndex/textIndex';

/** The whole HTTP server, with its match index loaded. It opens no port. */
export async function buildApp(context: Context): Promise<FastifyInstance> {
  const server = await createServer(context);
  await addOpenApi(server);
  const index = openIndex(context);
  const textIndex = openTextIndex(context);
  server.addHook('onClose', textIndex.close);
  const matcher = openMatcher(context, index, textIndex);
  const api = createApi(server, {
    reader: (token) => findReader(context, token),
    curator: (token) => findCurator(context, token),
  });

  addHealthRoute(server, api, context);
  addAccountRoutes(api, context);
  addCatalogRoutes(api, context);
  addPreferenceRoutes(api, context);
  addFeedRoutes(api, context, matcher);
  addReadRoutes(api, context, matcher);
  addPickRoutes(api, context, matcher);
  addArticleRoutes(api, context);
  server.addHook('onClose', addSearchRoutes(api, context, index));
  addSavedRoutes(api, context);
  addExportRoute(api, context);
  addAtomRoutes(api, context, matcher);
  addDeviceRoutes(api, context, matcher);
  addAdminRoutes(api, context);
  await addWebApp(server);

  await index();
  return server;
}
