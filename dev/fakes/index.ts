export {
  createFakeServices,
  FAKE_API_URL,
  type FakeServices,
} from './createFakeServices';
export {FakeMapImageView, FakePinMapView} from './mapViews';
