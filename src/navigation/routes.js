import { routes as accountRoutes } from '../screens/account/routes';
import { routes as auditRoutes } from '../screens/audit/routes';
import { routes as authRoutes } from '../screens/auth/routes';
import { routes as cashRoutes } from '../screens/cash/routes';
import { routes as customersRoutes } from '../screens/customers/routes';
import { routes as dataRoutes } from '../screens/data/routes';
import { routes as expensesRoutes } from '../screens/expenses/routes';
import { routes as feedbackRoutes } from '../screens/feedback/routes';
import { routes as moreRoutes } from '../screens/more/routes';
import { routes as ordersRoutes } from '../screens/orders/routes';
import { routes as productsRoutes } from '../screens/products/routes';
import { routes as purchasesRoutes } from '../screens/purchases/routes';
import { routes as queueRoutes } from '../screens/queue/routes';
import { routes as reportsRoutes } from '../screens/reports/routes';
import { routes as restockRoutes } from '../screens/restock/routes';
import { routes as sellRoutes } from '../screens/sell/routes';
import { routes as settingsRoutes } from '../screens/settings/routes';
import { routes as staffRoutes } from '../screens/staff/routes';
import { routes as stocktakesRoutes } from '../screens/stocktakes/routes';
import { routes as storesRoutes } from '../screens/stores/routes';
import { routes as suppliersRoutes } from '../screens/suppliers/routes';
import { routes as transfersRoutes } from '../screens/transfers/routes';

/**
 * Every route, as `{name, component, access, tab}`. `access` is a value for `session.hasAccess`;
 * a route without access is left out of navigation. `tab` also shows the route inside that tab.
 * A user who is not a member starts on the first route that they have, so `auth` comes first.
 */
export const routes = [
  ...authRoutes,
  ...accountRoutes,
  ...auditRoutes,
  ...cashRoutes,
  ...customersRoutes,
  ...dataRoutes,
  ...expensesRoutes,
  ...feedbackRoutes,
  ...moreRoutes,
  ...ordersRoutes,
  ...productsRoutes,
  ...purchasesRoutes,
  ...queueRoutes,
  ...reportsRoutes,
  ...restockRoutes,
  ...sellRoutes,
  ...settingsRoutes,
  ...staffRoutes,
  ...stocktakesRoutes,
  ...storesRoutes,
  ...suppliersRoutes,
  ...transfersRoutes,
];
