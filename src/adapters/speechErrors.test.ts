import {Platform} from 'react-native';

import {getSpeechErrorKind} from './speechErrors';

it.each([
  ['1', 'network'],
  ['2', 'network'],
  ['5', 'service'],
  ['6', 'noSpeech'],
  ['7', 'noSpeech'],
  ['8', 'service'],
  ['9', 'permission'],
  ['12', 'service'],
  ['13', 'service'],
])('maps the Android code %s to %s', (code, expectedKind) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(getSpeechErrorKind({error: {code}})).toBe(expectedKind);
});

it.each([
  ['1110/No speech detected', 'noSpeech'],
  ['201/Siri and Dictation are disabled', 'unavailable'],
  ['203/Retry', 'service'],
  ['-1009/The Internet connection appears to be offline.', 'network'],
  ['User denied access to speech recognition', 'permission'],
  ['Speech recognition not yet authorized', 'permission'],
  ['Speech recognition restricted on this device', 'unavailable'],
  [undefined, 'service'],
])('maps the iOS message %p to %s', (message, expectedKind) => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(getSpeechErrorKind({error: {message}})).toBe(expectedKind);
});
