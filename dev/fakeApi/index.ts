export {createFakeApiServer, type FakeApiServer} from './createFakeApiServer';
export {type FakeStore, OTHER_USER_ID, type PropertySeed} from './FakeStore';
