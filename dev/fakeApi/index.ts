export {createFakeApiServer, type FakeApiServer} from './createFakeApiServer';
export type {FakeStore} from './FakeStore';
