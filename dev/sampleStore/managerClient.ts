import {randomUUID} from 'node:crypto';

import createClient from 'openapi-fetch';

import type {paths} from '@/api/generated/schema';
import type {GateCode, Property} from '@/api/types';

import type {SampleProperty} from './properties';
import {renderSitePlan} from './sitePlans/renderSitePlan';
import {SAMPLE_CITY, SAMPLE_POSTCODE} from './stores';
import type {TestStore} from './stores';

/** A manager's session that changes a store through the API, as another phone would. */
export interface ManagerClient {
  /** Also uploads the site plan and saves the previous and the current gate code. */
  addProperty(sample: SampleProperty): Promise<Property>;
  replaceMap(property: Property, png: Buffer): Promise<void>;
  deleteProperty(property: Property): Promise<void>;
  findGateCode(property: Property): Promise<GateCode | undefined>;
  /** Saves against the server's current version. */
  saveGateCode(property: Property, code: string): Promise<void>;
  replaceAccessCode(code: string): Promise<void>;
}

function getData<Data>({
  data,
  error,
  response,
}: {
  data?: Data;
  error?: unknown;
  response: Response;
}): Data {
  if (!response.ok) {
    throw new Error(
      `${response.url} returned ${response.status}: ${JSON.stringify(error)}`,
    );
  }
  return data as Data;
}

export async function createManagerClient(
  apiUrl: string,
  store: TestStore,
): Promise<ManagerClient> {
  const client = createClient<paths>({baseUrl: apiUrl});
  let token = getData(
    await client.POST('/unlock', {body: {code: store.accessCode}}),
  ).token;
  client.use({
    onRequest({request}) {
      request.headers.set('Authorization', `Bearer ${token}`);
    },
  });
  token = getData(
    await client.POST('/manager-unlock', {body: {code: store.managerCode}}),
  ).token;

  async function uploadImage(png: Buffer): Promise<string> {
    const form = new FormData();
    form.append(
      'file',
      new Blob([new Uint8Array(png)], {type: 'image/png'}),
      'map.png',
    );
    const result = await client.POST('/images', {
      body: {file: ''},
      bodySerializer: () => form,
    });
    return getData(result).mapImagePath;
  }

  async function findGateCode({id}: Property): Promise<GateCode | undefined> {
    const {gateCodes} = getData(await client.GET('/gatecodes'));
    return gateCodes.find(gateCode => gateCode.propertyId === id);
  }

  async function putGateCode(
    property: Property,
    code: string,
    baseVersion: number,
  ): Promise<void> {
    getData(
      await client.PUT('/gatecodes/{propertyId}', {
        params: {path: {propertyId: property.id}},
        body: {code, baseVersion},
      }),
    );
  }

  return {
    findGateCode,

    async saveGateCode(property, code) {
      await putGateCode(
        property,
        code,
        (await findGateCode(property))?.version ?? 0,
      );
    },

    async addProperty({coordinates, gateCode, sitePlan, ...fields}) {
      const details = {
        streetName: fields.street.replace(/^\d+ /, ''),
        hasGate: gateCode?.code !== '',
      };
      const body = {
        ...fields,
        ...coordinates,
        id: randomUUID(),
        city: SAMPLE_CITY,
        postcode: SAMPLE_POSTCODE,
        gateCode: gateCode?.previousCode,
        mapImagePath:
          sitePlan && (await uploadImage(renderSitePlan(sitePlan, details))),
      };
      const property = getData(await client.POST('/properties', {body}));
      if (gateCode) {
        await putGateCode(
          property,
          gateCode.code,
          gateCode.previousCode ? 1 : 0,
        );
      }
      return property;
    },

    async replaceMap(
      {id, name, type, street, city, postcode, lat, lng, notes},
      png,
    ) {
      const mapImagePath = await uploadImage(png);
      getData(
        await client.PUT('/properties/{propertyId}', {
          params: {path: {propertyId: id}},
          body: {
            name,
            type,
            street,
            city,
            postcode,
            lat,
            lng,
            notes,
            mapImagePath,
          },
        }),
      );
    },

    async deleteProperty({id}) {
      getData(
        await client.DELETE('/properties/{propertyId}', {
          params: {path: {propertyId: id}},
        }),
      );
    },

    async replaceAccessCode(code) {
      token = getData(
        await client.PUT('/store/access-code', {body: {code}}),
      ).token;
    },
  };
}
