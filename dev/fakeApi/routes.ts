import type {paths} from '@/api/generated/schema';
import type {
  GateCodeConflict,
  GateCodeUpdate,
  Property,
  PropertyCreate,
  PropertyUpdate,
  SessionResponse,
} from '@/api/types';

import type {FakeAuth, Identity} from './FakeAuth';
import type {FakeStore} from './FakeStore';
import {HttpError} from './HttpError';
import {
  parseGateCode,
  parsePropertyFields,
  parseUnlockCode,
} from './validation';

interface RouteContext {
  auth: FakeAuth;
  stores: FakeStore[];
  token: string;
  /** The parsed JSON body, or the uploaded file. */
  body: unknown;
  pathParameter: string;
  cursor: number;
}

/** Synchronous, so that each request is one transaction. */
export type RouteHandler = (context: RouteContext) => Response;

type Method = 'get' | 'post' | 'put' | 'delete';

/** "METHOD /path" for each operation of the OpenAPI file, so that a missing route is a type error. */
type RouteName = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends {responses: unknown}
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

function authenticateRequest({auth, token}: RouteContext): Identity {
  const identity = auth.findIdentity(token);
  if (identity === null) {
    throw new HttpError('invalid_session');
  }
  return identity;
}

function authenticateManager(context: RouteContext): Identity {
  const identity = authenticateRequest(context);
  if (identity.role !== 'manager') {
    throw new HttpError('manager_required');
  }
  return identity;
}

function readUnlockCode({auth, body}: RouteContext): string {
  const code = parseUnlockCode((body as {code: unknown}).code);
  auth.assertBelowFailureLimit();
  return code;
}

function findProperty(store: FakeStore, id: string): Property {
  const property = store.getProperty(id);
  if (property === undefined || property.deleted) {
    throw new HttpError('not_found');
  }
  return property;
}

function readPropertyFields(
  store: FakeStore,
  body: unknown,
): Required<PropertyUpdate> {
  const fields = parsePropertyFields(
    body as PropertyUpdate,
    store.deliveryArea,
  );
  if (fields.mapImagePath !== null && !store.images.has(fields.mapImagePath)) {
    throw new HttpError('invalid_field', {field: 'mapImagePath'});
  }
  return fields;
}

export const ROUTES: Record<RouteName, RouteHandler> = {
  'GET /health': () => Response.json({status: 'ok'}),

  'POST /unlock'(context) {
    const {auth, stores} = context;
    const code = readUnlockCode(context);
    const store = stores.find(({accessCode}) => accessCode === code);
    if (store === undefined) {
      auth.recordFailure();
      throw new HttpError('unknown_access_code');
    }
    const userId = crypto.randomUUID();
    return Response.json(auth.issueToken({store, userId, role: 'driver'}));
  },

  'POST /manager-unlock'(context) {
    const {auth} = context;
    const {store, userId} = authenticateRequest(context);
    if (readUnlockCode(context) !== store.managerCode) {
      auth.recordFailure();
      throw new HttpError('wrong_manager_code');
    }
    return Response.json(auth.issueToken({store, userId, role: 'manager'}));
  },

  'GET /session'(context) {
    const identity = authenticateRequest(context);
    return Response.json({
      ...context.auth.issueToken(identity),
      storeName: identity.store.name,
      deliveryArea: identity.store.deliveryArea,
    } satisfies SessionResponse);
  },

  'PUT /store/access-code'(context) {
    const {auth, stores} = context;
    const identity = authenticateManager(context);
    const code = readUnlockCode(context);
    if (
      code === identity.store.managerCode ||
      stores.some(({accessCode}) => accessCode === code)
    ) {
      auth.recordFailure();
      throw new HttpError('access_code_in_use', {field: 'code'});
    }
    identity.store.replaceAccessCode(code);
    return Response.json(auth.issueToken(identity));
  },

  'GET /properties': context =>
    Response.json(
      authenticateRequest(context).store.listProperties(context.cursor),
    ),

  'POST /properties'(context) {
    const {store, userId} = authenticateManager(context);
    const {id, gateCode = ''} = context.body as PropertyCreate;
    const fields = readPropertyFields(store, context.body);
    const code = parseGateCode('gateCode', gateCode);
    const isRepeat = context.stores.some(anyStore => anyStore.getProperty(id));
    const property = isRepeat
      ? store.updateProperty(findProperty(store, id).id, fields)
      : store.addProperty({id, ...fields});
    if (code !== '' && store.getGateCode(id) === undefined) {
      store.setGateCode(id, code, {updatedBy: userId});
    }
    return Response.json(property, {status: isRepeat ? 200 : 201});
  },

  'PUT /properties/{propertyId}'(context) {
    const {store} = authenticateManager(context);
    const {id} = findProperty(store, context.pathParameter);
    const fields = readPropertyFields(store, context.body);
    return Response.json(store.updateProperty(id, fields));
  },

  'DELETE /properties/{propertyId}'(context) {
    const {store} = authenticateManager(context);
    store.deleteProperty(findProperty(store, context.pathParameter).id);
    return new Response(null, {status: 204});
  },

  'GET /gatecodes': context =>
    Response.json(
      authenticateRequest(context).store.listGateCodes(context.cursor),
    ),

  'PUT /gatecodes/{propertyId}'(context) {
    const {store, userId} = authenticateRequest(context);
    const body = context.body as GateCodeUpdate;
    const code = parseGateCode('code', body.code);
    const {id: propertyId} = findProperty(store, context.pathParameter);
    const current: Omit<GateCodeConflict, 'errorCode' | 'message'> =
      store.getGateCode(propertyId) ?? {
        propertyId,
        code: '',
        previousCode: null,
        version: 0,
        updatedAt: null,
        updatedBy: null,
      };
    if (body.baseVersion !== current.version) {
      throw new HttpError('version_conflict', current);
    }
    return Response.json(
      store.setGateCode(propertyId, code, {updatedBy: userId}),
    );
  },

  /** Trusts the declared type; the real server decodes the image. */
  'POST /images'(context) {
    const {store} = authenticateManager(context);
    const image = context.body as Blob;
    if (image.type !== 'image/jpeg' && image.type !== 'image/png') {
      throw new HttpError('unsupported_image_type');
    }
    return Response.json({mapImagePath: store.addImage(image)}, {status: 201});
  },

  'GET /images/{mapImagePath}'(context) {
    const image = authenticateRequest(context).store.images.get(
      context.pathParameter,
    );
    if (image === undefined) {
      throw new HttpError('not_found');
    }
    return new Response(image);
  },
};
