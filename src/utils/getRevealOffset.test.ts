import {getRevealOffset} from './getRevealOffset';

const VIEWPORT = {top: 300, height: 400};

it('keeps the offset for a visible input', () => {
  expect(getRevealOffset({top: 450, height: 50}, VIEWPORT)).toBe(300);
});

it('scrolls up to an input and its label', () => {
  expect(getRevealOffset({top: 200, height: 50}, VIEWPORT)).toBe(144);
});

it('scrolls down to an input and its message', () => {
  expect(getRevealOffset({top: 900, height: 50}, VIEWPORT)).toBe(606);
});

it('does not scroll above the content', () => {
  expect(getRevealOffset({top: 28, height: 50}, VIEWPORT)).toBe(0);
});

it('centers the input in a viewport too short for the margins', () => {
  expect(getRevealOffset({top: 900, height: 50}, {top: 0, height: 90})).toBe(
    880,
  );
});
