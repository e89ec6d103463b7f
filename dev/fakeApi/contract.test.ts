import {waitFor} from '@testing-library/react-native';

import {createApiClient} from '@/api/apiClient';
import {gateCodesAtom} from '@/atoms/cache';
import {pendingEditsAtom} from '@/atoms/pendingEdits';
import {isSessionRevokedAtom} from '@/atoms/session';
import {createAppRuntime} from '@/runtime';

import {createFakeServices, FAKE_API_URL} from '../fakes';
import {startRealServer} from '../realServer';
import {createNodeTransport} from '../testing/nodeTransport';
import {createFakeApiServer} from './createFakeApiServer';

const DELIVERY_AREA = {lat: 37.87, lng: -122.27, radiusKm: 15};
const ACCESS_CODE = 'DRIVER1';
const MANAGER_CODE = 'MANAGER1';
const OTHER_ACCESS_CODE = 'DRIVER2';
const OTHER_MANAGER_CODE = 'MANAGER2';
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC',
  'base64',
);
const UTC_TIMESTAMP = expect.stringMatching(/T[\d:.]+(Z|\+00:00)$/);
const WAIT_OPTIONS = {timeout: 20_000};

async function startFake() {
  const {transport, addStore} = createFakeApiServer();
  return {url: FAKE_API_URL, transport, createStore: addStore, stop() {}};
}

async function startReal() {
  return {...(await startRealServer()), transport: createNodeTransport()};
}

describe.each([
  ['the fake server', startFake],
  ['the real server', startReal],
])('%s', (_name, startServer) => {
  let server;
  let driver;
  let manager;
  let otherManager;
  const cleanUpFunctions = [];

  function createClient(session) {
    const api = createApiClient({
      apiUrl: server.url,
      transport: server.transport,
      credentials: {getToken: async () => session.token, onUnauthorized() {}},
      onReachability() {},
    });
    return {...api, session};
  }

  async function unlock(accessCode) {
    return createClient(await createClient().unlock(accessCode));
  }

  async function unlockManager(client, managerCode) {
    return createClient(await client.unlockManager(managerCode));
  }

  function createStore(name, accessCode, managerCode) {
    const deliveryArea = DELIVERY_AREA;
    return server.createStore({name, accessCode, managerCode, deliveryArea});
  }

  function createProperty(fields = {}, client = manager) {
    return client.createProperty({
      id: crypto.randomUUID(),
      name: 'Sample Court',
      type: 'apartment',
      street: '1250 North Sample Road',
      ...fields,
    });
  }

  async function findGateCode(propertyId) {
    const {gateCodes} = await driver.listGateCodes(null);
    return gateCodes.find(gateCode => gateCode.propertyId === propertyId);
  }

  function expectRefusal(request, status, errorCode) {
    return expect(request).rejects.toMatchObject({status, errorCode});
  }

  /** Resolves once the server has answered the token with a message or a close. */
  async function connectSocket({token}) {
    const received = [];
    const url = `${server.url.replace('http', 'ws')}/events`;
    const socket = server.transport.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({type: 'auth', token})),
      onMessage: data => received.push(JSON.parse(data)),
      onClose: closeCode => received.push({closeCode}),
    });
    cleanUpFunctions.push(socket.close);
    await waitFor(() => expect(received).not.toEqual([]), WAIT_OPTIONS);
    return received;
  }

  function waitForMessage(received, expected) {
    return waitFor(
      () => expect(received).toContainEqual(expected),
      WAIT_OPTIONS,
    );
  }

  async function startDevice(accessCode) {
    const services = createFakeServices({
      transport: server.transport,
      config: {apiUrl: server.url, appVersion: '1.0.0'},
    });
    const runtime = createAppRuntime(services);
    cleanUpFunctions.push(runtime.start());
    await runtime.session.unlock(accessCode);
    await runtime.sync.refreshCache();
    return {services, ...runtime};
  }

  beforeAll(async () => {
    server = await startServer();
    await createStore('First Store', ACCESS_CODE, MANAGER_CODE);
    await createStore('Second Store', OTHER_ACCESS_CODE, OTHER_MANAGER_CODE);
    driver = await unlock(ACCESS_CODE);
    manager = await unlockManager(await unlock(ACCESS_CODE), MANAGER_CODE);
    otherManager = await unlockManager(
      await unlock(OTHER_ACCESS_CODE),
      OTHER_MANAGER_CODE,
    );
  }, 120_000);

  afterEach(() => cleanUpFunctions.splice(0).forEach(cleanUp => cleanUp()));

  afterAll(() => server?.stop());

  describe('sessions', () => {
    it('reports its health without a token', async () => {
      const request = new Request(`${server.url}/health`);
      const response = await server.transport.fetch(request);
      expect(await response.json()).toEqual({status: 'ok'});
    });

    it('unlocks in any letter case, with a new userId', async () => {
      const {session} = await unlock(ACCESS_CODE.toLowerCase());
      expect(session).toEqual({
        token: expect.any(String),
        userId: expect.not.stringMatching(driver.session.userId),
        storeId: driver.session.storeId,
        role: 'driver',
        codeVersion: 1,
      });
    });

    it('refuses an unknown access code with 401', () =>
      expectRefusal(unlock('WRONG1'), 401, 'unknown_access_code'));

    it('refuses a malformed access code with 422', () =>
      expectRefusal(unlock('12'), 422, 'invalid_field'));

    it('keeps the userId on a manager unlock', async () => {
      expect(await driver.unlockManager(MANAGER_CODE)).toEqual({
        ...driver.session,
        token: expect.any(String),
        role: 'manager',
      });
    });

    it("refuses another store's manager code with 403", () =>
      expectRefusal(
        driver.unlockManager(OTHER_MANAGER_CODE),
        403,
        'wrong_manager_code',
      ));

    it("renews the session with the store's details", async () => {
      expect(await manager.getSession()).toEqual({
        ...manager.session,
        token: expect.any(String),
        storeName: 'First Store',
        deliveryArea: DELIVERY_AREA,
      });
    });

    it('refuses an invalid token with 401', () =>
      expectRefusal(
        createClient({token: 'invalid'}).getSession(),
        401,
        'invalid_session',
      ));

    it.each([
      ['createProperty', () => createProperty({}, driver)],
      ['deleteProperty', () => driver.deleteProperty(crypto.randomUUID())],
      ['uploadImage', () => driver.uploadImage(new Blob([ONE_PIXEL_PNG]))],
      ['replaceAccessCode', () => driver.replaceAccessCode('NEWCODE1')],
    ])("refuses a driver's %s with 403", (_call, sendRequest) =>
      expectRefusal(sendRequest(), 403, 'manager_required'),
    );

    it.each([ACCESS_CODE, MANAGER_CODE, OTHER_ACCESS_CODE])(
      'refuses %s as a replacement access code with 409',
      code =>
        expectRefusal(
          manager.replaceAccessCode(code),
          409,
          'access_code_in_use',
        ),
    );
  });

  describe('a replaced access code', () => {
    let oldDriver;
    let newManager;
    let received;

    beforeAll(async () => {
      await createStore('Third Store', 'DRIVER3', 'MANAGER3');
      oldDriver = await unlock('DRIVER3');
      received = await connectSocket(oldDriver.session);
      const oldManager = await unlockManager(oldDriver, 'MANAGER3');
      newManager = createClient(await oldManager.replaceAccessCode('NEWCODE3'));
    });

    it('closes open sockets with 4401', () =>
      waitForMessage(received, {closeCode: 4401}));

    it('invalidates old tokens', () =>
      expectRefusal(oldDriver.listGateCodes(null), 401, 'invalid_session'));

    it('no longer unlocks', () =>
      expectRefusal(unlock('DRIVER3'), 401, 'unknown_access_code'));

    it('leaves the manager signed in', async () => {
      expect(await newManager.getSession()).toMatchObject({
        userId: oldDriver.session.userId,
        role: 'manager',
        codeVersion: 2,
      });
    });
  });

  describe('properties', () => {
    it('creates a property with trimmed text and defaults', async () => {
      expect(await createProperty({name: ' Maple Lodge '})).toEqual({
        id: expect.any(String),
        name: 'Maple Lodge',
        type: 'apartment',
        street: '1250 North Sample Road',
        city: '',
        postcode: '',
        lat: null,
        lng: null,
        notes: '',
        mapImagePath: null,
        deleted: false,
        updatedAt: UTC_TIMESTAMP,
      });
    });

    it('applies a repeated create as an update', async () => {
      const {cursor} = await driver.listProperties(null);
      const {id} = await createProperty();
      const property = await createProperty({id, name: 'Maple Lodge'});
      const {properties} = await driver.listProperties(cursor);
      expect(properties).toEqual([{...property, name: 'Maple Lodge'}]);
    });

    it('lists the updates and deletions after a cursor', async () => {
      const [first, second] = [await createProperty(), await createProperty()];
      const {cursor} = await driver.listProperties(null);
      const {name, type, street} = first;
      await manager.updateProperty(first.id, {name, type, street, notes: 'B'});
      await manager.deleteProperty(second.id);

      const {properties} = await driver.listProperties(cursor);
      expect(properties).toHaveLength(2);
      expect(properties).toEqual(
        expect.arrayContaining([
          expect.objectContaining({id: first.id, notes: 'B'}),
          expect.objectContaining({id: second.id, name, deleted: true}),
        ]),
      );
    });

    it('lists nothing after the latest cursor', async () => {
      const {cursor} = await driver.listProperties(null);
      expect(await driver.listProperties(cursor)).toEqual({
        properties: [],
        cursor,
      });
    });

    it.each([
      ['name', {name: 'A'}],
      ['street', {street: ' '}],
      ['type', {type: 'house'}],
      ['notes', {notes: 'x'.repeat(501)}],
      ['gateCode', {gateCode: '1'.repeat(21)}],
    ])('names the invalid field %s in a 422', (field, fields) =>
      expect(createProperty(fields)).rejects.toMatchObject({
        status: 422,
        errorCode: 'invalid_field',
        field,
      }),
    );

    it('refuses a latitude without a longitude', () =>
      expectRefusal(createProperty({lat: 37.87}), 422, 'invalid_field'));

    it('refuses coordinates outside the delivery area', () =>
      expectRefusal(
        createProperty({lat: 38.87, lng: -122.27}),
        422,
        'outside_delivery_area',
      ));

    it("answers 404 for another store's property", async () => {
      const {id} = await createProperty();
      await expectRefusal(otherManager.deleteProperty(id), 404, 'not_found');
    });

    it("does not list another store's property", async () => {
      await createProperty();
      expect((await otherManager.listProperties(null)).properties).toEqual([]);
    });
  });

  describe('gate codes', () => {
    async function saveCodes(codes) {
      const {id} = await createProperty();
      for (const [baseVersion, code] of codes.entries()) {
        await driver.saveGateCode(id, {code, baseVersion});
      }
      return id;
    }

    it('saves a trimmed first code as version 1', async () => {
      const {id} = await createProperty();
      expect(
        await driver.saveGateCode(id, {code: ' 009# ', baseVersion: 0}),
      ).toEqual({
        status: 'saved',
        gateCode: {
          propertyId: id,
          code: '009#',
          previousCode: null,
          version: 1,
          updatedAt: UTC_TIMESTAMP,
          updatedBy: driver.session.userId,
        },
      });
    });

    it('saves the code of a new property', async () => {
      const {id} = await createProperty({gateCode: '#1'});
      expect(await findGateCode(id)).toMatchObject({
        code: '#1',
        version: 1,
        updatedBy: manager.session.userId,
      });
    });

    it.each([
      ['', '#2'],
      ['#1', '#1'],
    ])(
      'after a create with %j and its repeat with "#2" has the code %j',
      async (gateCode, expectedCode) => {
        const {id} = await createProperty({gateCode});
        await createProperty({id, gateCode: '#2'});
        expect(await findGateCode(id)).toMatchObject({code: expectedCode});
      },
    );

    it('saves no code for a new property with a blank one', async () => {
      const {id} = await createProperty({gateCode: ''});
      expect(await findGateCode(id)).toBeUndefined();
    });

    it.each([
      [['#1', '#2'], '#1'],
      [['#1', '#2', '#2'], '#1'],
      [['#1', ''], '#1'],
      [['#1', '', '#2'], '#1'],
      [['#1', '#2', '#1'], '#2'],
      [['#1', '', '#1'], null],
      [['#0', '#1', '', '#1'], '#0'],
    ])('after %j has previousCode %j', async (codes, previousCode) => {
      expect(await findGateCode(await saveCodes(codes))).toMatchObject({
        previousCode,
        version: codes.length,
      });
    });

    it('answers a stale baseVersion with the current record', async () => {
      const id = await saveCodes(['#1', '#2']);
      expect(
        await manager.saveGateCode(id, {code: '#3', baseVersion: 1}),
      ).toEqual({status: 'conflict', gateCode: await findGateCode(id)});
    });

    it('answers a baseVersion above 0 with no record if there is no code', async () => {
      const {id} = await createProperty();
      expect(
        await driver.saveGateCode(id, {code: '#1', baseVersion: 3}),
      ).toEqual({status: 'conflict', gateCode: null});
    });

    it('accepts exactly one of several concurrent saves', async () => {
      const {id} = await createProperty();
      const results = await Promise.all(
        ['#1', '#2', '#3', '#4'].map(code =>
          driver.saveGateCode(id, {code, baseVersion: 0}),
        ),
      );
      expect(results.filter(({status}) => status === 'saved')).toHaveLength(1);
    });

    it.each([
      '1'.repeat(21),
      '12\u000734',
      '12\u200b34',
      '12\u202834',
      '12\ud80034',
    ])('refuses %j with 422', async code => {
      const {id} = await createProperty();
      const request = driver.saveGateCode(id, {code, baseVersion: 0});
      await expectRefusal(request, 422, 'invalid_field');
    });

    it('lists only the codes saved after a cursor', async () => {
      await saveCodes(['#1']);
      const {cursor} = await driver.listGateCodes(null);
      const id = await saveCodes(['#2']);
      expect((await driver.listGateCodes(cursor)).gateCodes).toEqual([
        await findGateCode(id),
      ]);
    });

    it("omits a deleted property's code", async () => {
      const id = await saveCodes(['#1']);
      await manager.deleteProperty(id);
      expect(await findGateCode(id)).toBeUndefined();
    });

    it('answers 404 to a save for a deleted property', async () => {
      const {id} = await createProperty();
      await manager.deleteProperty(id);
      const request = driver.saveGateCode(id, {code: '#1', baseVersion: 0});
      await expectRefusal(request, 404, 'not_found');
    });
  });

  describe('images', () => {
    function uploadPng() {
      return manager.uploadImage(
        new Blob([ONE_PIXEL_PNG], {type: 'image/png'}),
      );
    }

    async function downloadImage(client, mapImagePath) {
      const {url, headers} = await client.buildImageRequest(mapImagePath);
      return server.transport.fetch(new Request(url, {headers}));
    }

    it("serves an uploaded image to the store's drivers", async () => {
      const response = await downloadImage(driver, await uploadPng());
      expect(response.status).toBe(200);
      expect(response.headers.get('Content-Type')).toBe('image/png');
    });

    it("answers 404 for another store's image", async () => {
      const response = await downloadImage(otherManager, await uploadPng());
      expect(response.status).toBe(404);
    });

    it("refuses a property with another store's image", async () => {
      const mapImagePath = await uploadPng();
      await expect(
        createProperty({mapImagePath}, otherManager),
      ).rejects.toMatchObject({status: 422, field: 'mapImagePath'});
    });

    it('refuses a file that is not an image with 415', () =>
      expectRefusal(
        manager.uploadImage(new Blob(['text'], {type: 'text/plain'})),
        415,
        'unsupported_image_type',
      ));
  });

  describe('events', () => {
    it('acknowledges a valid token', async () => {
      expect(await connectSocket(driver.session)).toEqual([
        {type: 'authenticated'},
      ]);
    });

    it('closes with 4401 for an invalid token', async () => {
      expect(await connectSocket({token: 'invalid'})).toEqual([
        {closeCode: 4401},
      ]);
    });

    it('sends each saved gate code', async () => {
      const {id} = await createProperty();
      const received = await connectSocket(driver.session);
      const {gateCode} = await manager.saveGateCode(id, {
        code: '#1',
        baseVersion: 0,
      });
      await waitForMessage(received, {type: 'gatecode.updated', gateCode});
    });

    it('announces a changed property', async () => {
      const received = await connectSocket(driver.session);
      await createProperty();
      await waitForMessage(received, {type: 'properties.changed'});
    });
  });

  describe("with the app's runtime", () => {
    it('delivers an offline edit to another device', async () => {
      const {id: propertyId} = await createProperty({gateCode: '#1111'});
      const editingDevice = await startDevice(ACCESS_CODE);
      const otherDevice = await startDevice(ACCESS_CODE);
      editingDevice.services.connectivity.setConnected(false);
      editingDevice.sync.enqueueEdit({
        propertyId,
        newCode: '#2222',
        baseVersion: 1,
      });
      editingDevice.services.connectivity.setConnected(true);

      await waitFor(() => {
        expect(otherDevice.store.get(gateCodesAtom)[propertyId].code).toBe(
          '#2222',
        );
        expect(editingDevice.store.get(pendingEditsAtom)).toEqual({});
      }, WAIT_OPTIONS);
    });

    it("ends the other devices' sessions on an access code replacement", async () => {
      await createStore('Fourth Store', 'DRIVER4', 'MANAGER4');
      const driverDevice = await startDevice('DRIVER4');
      const managerDevice = await startDevice('DRIVER4');
      await managerDevice.session.unlockManager('MANAGER4');
      await managerDevice.session.replaceAccessCode('NEWCODE4');
      await managerDevice.sync.refreshCache();

      await waitFor(
        () => expect(driverDevice.store.get(isSessionRevokedAtom)).toBe(true),
        WAIT_OPTIONS,
      );
      expect(managerDevice.store.get(isSessionRevokedAtom)).toBe(false);
    });
  });
});
