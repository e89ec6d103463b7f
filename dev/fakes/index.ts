export {
  createFakeServices,
  FAKE_API_URL,
  type FakeServices,
} from './createFakeServices';
