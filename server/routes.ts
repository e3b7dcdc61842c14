import { authRoutes } from './accounts/auth-routes';
import { operatorRoutes } from './accounts/operator-routes';
import { alertsDefinition } from './alerts/definition';
import { alertWithdrawalRoute } from './alerts/withdrawal';
import { communityLookupRoute, communityRoutes } from './communities/routes';
import { contactsDefinition } from './contacts/definition';
import { defineContentRoutes } from './content/content-routes';
import { defineReorderRoute } from './content/ordering';
import { eventsDefinition } from './events/definition';
import { exportRoute } from './export/routes';
import { feedRoutes } from './feeds/routes';
import { guidanceDefinition } from './guidance/definition';
import { healthRoute } from './http/health';
import { defineOpenApiRoute } from './http/openapi';
import type { Route } from './http/route';
import { importRoutes } from './import/routes';
import { mediaRoutes } from './media/routes';
import { memberRoutes } from './members/routes';
import { newsDefinition } from './news/definition';
import { outlineRoute, outlineWriteRoutes } from './outline/routes';
import { placesDefinition } from './places/definition';
import { placeStatusRoute } from './places/status-route';
import { publicPageRoutes } from './public-pages/routes';
import { subscriptionRoutes } from './subscriptions/routes';
import { syncRoute } from './sync/routes';

const contentRoutes = [
  defineContentRoutes(alertsDefinition),
  defineContentRoutes(newsDefinition),
  defineContentRoutes(eventsDefinition),
  defineContentRoutes(placesDefinition),
  defineContentRoutes(contactsDefinition),
  defineContentRoutes(guidanceDefinition),
];

/** The reads that every device makes. They are mounted before all middleware. */
export const hotPathRoutes: Route[] = [
  syncRoute,
  ...contentRoutes.map(({ publicListRoute }) => publicListRoute),
  outlineRoute,
  communityLookupRoute,
];

/** Routes that are logged and compressed, and not cacheable unless they say so. */
export const standardRoutes: Route[] = [
  healthRoute,
  ...subscriptionRoutes,
  ...mediaRoutes,
  ...communityRoutes,
  ...authRoutes,
  ...operatorRoutes,
  ...memberRoutes,
  ...publicPageRoutes,
  ...feedRoutes,
  defineOpenApiRoute(() => allRoutes),
  defineReorderRoute('contacts'),
  defineReorderRoute('guidance'),
  placeStatusRoute,
  ...outlineWriteRoutes,
  ...importRoutes,
  exportRoute,
  alertWithdrawalRoute,
  // Last, because `:itemId` would also match a fixed segment such as `order`.
  ...contentRoutes.flatMap(({ itemRoutes }) => itemRoutes),
];

export const allRoutes: Route[] = [...hotPathRoutes, ...standardRoutes];
