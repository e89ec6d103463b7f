import createClient from 'openapi-fetch';

import type {UploadPart} from '@/services/ImagePicker';
import type {Transport} from '@/services/Transport';

import {ApiError} from './ApiError';
import type {paths} from './generated/schema';
import {
  buildAuthorizationHeaders,
  createRequestSender,
  type RequestSenderOptions,
} from './requestSender';
import type {
  GateCode,
  GateCodeConflict,
  GateCodeList,
  GateCodeUpdate,
  Property,
  PropertyCreate,
  PropertyList,
  PropertyUpdate,
  SessionResponse,
  UnlockResponse,
} from './types';

export const IMAGE_TIMEOUT_MS = 60_000;

export type SaveResult =
  | {status: 'saved'; gateCode: GateCode}
  /** gateCode is the current record, or null if the property has no saved code. */
  | {status: 'conflict'; gateCode: GateCode | null};

interface ImageRequest {
  url: string;
  headers: Record<string, string>;
}

/** Every call rejects with ApiError or NetworkError. */
export interface ApiClient {
  unlock(code: string): Promise<UnlockResponse>;
  unlockManager(code: string): Promise<UnlockResponse>;
  getSession(): Promise<SessionResponse>;
  replaceAccessCode(code: string): Promise<UnlockResponse>;
  /** A null cursor lists every record. */
  listProperties(cursor: number | null): Promise<PropertyList>;
  createProperty(property: PropertyCreate): Promise<Property>;
  updateProperty(id: string, property: PropertyUpdate): Promise<Property>;
  deleteProperty(id: string): Promise<void>;
  listGateCodes(cursor: number | null): Promise<GateCodeList>;
  saveGateCode(propertyId: string, update: GateCodeUpdate): Promise<SaveResult>;
  /** Resolves the new mapImagePath. */
  uploadImage(part: UploadPart): Promise<string>;
  /** Describes the download of an image; sends nothing. */
  buildImageRequest(mapImagePath: string): Promise<ImageRequest>;
}

export interface ApiClientOptions extends RequestSenderOptions {
  apiUrl: string;
  transport: Transport;
}

function getCurrentGateCode(conflict: GateCodeConflict): GateCode | null {
  const {propertyId, code, previousCode, version, updatedAt, updatedBy} =
    conflict;
  return updatedAt === null || updatedBy === null
    ? null
    : {propertyId, code, previousCode, version, updatedAt, updatedBy};
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const {apiUrl, transport, credentials} = options;
  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch: request => transport.fetch(request),
  });
  const sendRequest = createRequestSender(options);

  return {
    unlock: code =>
      sendRequest(init => client.POST('/unlock', {...init, body: {code}}), {
        requiredField: 'codeVersion',
        isPublic: true,
      }),

    unlockManager: code =>
      sendRequest(
        init => client.POST('/manager-unlock', {...init, body: {code}}),
        {requiredField: 'codeVersion'},
      ),

    getSession: () =>
      sendRequest(init => client.GET('/session', init), {
        requiredField: 'codeVersion',
      }),

    replaceAccessCode: code =>
      sendRequest(
        init => client.PUT('/store/access-code', {...init, body: {code}}),
        {requiredField: 'codeVersion'},
      ),

    listProperties: cursor =>
      sendRequest(
        init =>
          client.GET('/properties', {
            ...init,
            params: {query: {since: cursor ?? undefined}},
          }),
        {requiredField: 'properties'},
      ),

    createProperty: body =>
      sendRequest(init => client.POST('/properties', {...init, body}), {
        requiredField: 'street',
      }),

    updateProperty: (propertyId, body) =>
      sendRequest(
        init =>
          client.PUT('/properties/{propertyId}', {
            ...init,
            params: {path: {propertyId}},
            body,
          }),
        {requiredField: 'street'},
      ),

    deleteProperty: propertyId =>
      sendRequest(
        init =>
          client.DELETE('/properties/{propertyId}', {
            ...init,
            params: {path: {propertyId}},
          }),
        {requiredField: null},
      ),

    listGateCodes: cursor =>
      sendRequest(
        init =>
          client.GET('/gatecodes', {
            ...init,
            params: {query: {since: cursor ?? undefined}},
          }),
        {requiredField: 'gateCodes'},
      ),

    async saveGateCode(propertyId, body) {
      try {
        const gateCode = await sendRequest(
          init =>
            client.PUT('/gatecodes/{propertyId}', {
              ...init,
              params: {path: {propertyId}},
              body,
            }),
          {requiredField: 'propertyId'},
        );
        return {status: 'saved', gateCode};
      } catch (error) {
        if (
          error instanceof ApiError &&
          error.errorCode === 'version_conflict'
        ) {
          const gateCode = getCurrentGateCode(error.body as GateCodeConflict);
          return {status: 'conflict', gateCode};
        }
        throw error;
      }
    },

    async uploadImage(part) {
      const form = new FormData();
      form.append('file', part as Blob);
      const {mapImagePath} = await sendRequest(
        // The generated type of a file field is string; bodySerializer supplies the real body.
        init =>
          client.POST('/images', {
            ...init,
            body: {file: ''},
            bodySerializer: () => form,
          }),
        {requiredField: 'mapImagePath', timeoutMs: IMAGE_TIMEOUT_MS},
      );
      return mapImagePath;
    },

    async buildImageRequest(mapImagePath) {
      return {
        url: `${apiUrl}/images/${encodeURIComponent(mapImagePath)}`,
        headers: buildAuthorizationHeaders(await credentials.getToken()),
      };
    },
  };
}
