// These views draw nothing. Tests find them by type, to read their props and call their handlers.

export function FakeMapImageView(): null {
  return null;
}

export function FakePinMapView(): null {
  return null;
}
