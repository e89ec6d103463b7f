import {isPositionStale, parseCoordinate} from './position';

describe('parseCoordinate', () => {
  it.each([
    [' -96.61975 ', -96.61975],
    ['-96,61975', -96.61975],
    ['−96.61975', -96.61975],
    ['+33.', 33],
    ['0', 0],
    ['180', 180],
  ])('parses "%s"', (text, expected) => {
    expect(parseCoordinate(text, 180)).toBe(expected);
  });

  it.each(['', ' ', '-', '.', '180.1', '1e2', '0x10', '96.6 W', '33.1, -96.6'])(
    'refuses "%s"',
    text => {
      expect(parseCoordinate(text, 180)).toBeNull();
    },
  );
});

describe('isPositionStale', () => {
  const values = {
    latitude: '37.87',
    longitude: '-122.27',
    street: '2 Elm St',
    positionStreet: '1 Elm St',
  };

  it('is true after the house number changes', () => {
    expect(isPositionStale(values)).toBe(true);
  });

  it('is false without a position', () => {
    expect(isPositionStale({...values, latitude: '', longitude: ''})).toBe(
      false,
    );
  });

  it('is false for a pin that was placed before any street was typed', () => {
    expect(isPositionStale({...values, positionStreet: ''})).toBe(false);
  });
});
