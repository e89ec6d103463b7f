import {createFakeNetwork, type FakeNetwork} from '../fakes/network';
import {acceptEventSocket} from './eventSocket';
import {FakeAuth} from './FakeAuth';
import {FakeStore, type StoreSettings} from './FakeStore';
import {HttpError} from './HttpError';
import {type RouteHandler, ROUTES} from './routes';

export interface FakeApiServer {
  /** A fault that is set here affects every device. */
  transport: FakeNetwork;
  addStore(settings?: Partial<StoreSettings>): FakeStore;
}

function findRouteHandler(
  routePrefix: string,
  hasParameter: boolean,
): RouteHandler {
  const route = Object.entries(ROUTES).find(([name]) =>
    hasParameter ? name.startsWith(`${routePrefix}/{`) : name === routePrefix,
  );
  if (route === undefined) {
    throw new HttpError('not_found');
  }
  return route[1];
}

async function readBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('multipart/form-data')) {
    // React Native's FormData type, which lacks get, shadows the standard one.
    const form: unknown = await request.formData();
    return (form as {get(name: string): unknown}).get('file');
  }
  return contentType === '' ? null : request.json();
}

/** An in-memory API with no size or property limits. contract.test.ts holds it to the real one. */
export function createFakeApiServer(): FakeApiServer {
  const auth = new FakeAuth();
  const stores: FakeStore[] = [];

  async function handleRequest(request: Request): Promise<Response> {
    const {pathname, searchParams} = new URL(request.url);
    const [, path = pathname, pathParameter = ''] =
      /^(\/(?:properties|gatecodes|images))\/(.+)$/.exec(pathname) ?? [];
    const body = await readBody(request);
    try {
      const handleRoute = findRouteHandler(
        `${request.method} ${path}`,
        pathParameter !== '',
      );
      return handleRoute({
        auth,
        stores,
        token:
          request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
        body,
        pathParameter: decodeURIComponent(pathParameter),
        cursor: Number(searchParams.get('since')),
      });
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }

  return {
    transport: createFakeNetwork({
      fetch: handleRequest,
      openSocket: (_url, listener) => acceptEventSocket(auth, listener),
    }),
    addStore(settings) {
      const storeNumber = stores.length + 1;
      const store = new FakeStore({
        name: `Store ${storeNumber}`,
        accessCode: `DRIVER${storeNumber}`,
        managerCode: `MANAGER${storeNumber}`,
        deliveryArea: {lat: 37.87, lng: -122.27, radiusKm: 15},
        ...settings,
      });
      stores.push(store);
      return store;
    },
  };
}
