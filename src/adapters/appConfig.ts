import {NativeModules} from 'react-native';
import Config from 'react-native-config';

import type {AppConfig} from '@/services/Services';

import {version} from '../../package.json';

const DEVELOPMENT_API_PORT = 8000;

/** The API of `npm run dev`, which runs on the same host as Metro. */
function getDevelopmentApiUrl(): string {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  const metroHost = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}

function getApiUrl(): string {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    return apiUrl || getDevelopmentApiUrl();
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, got "${apiUrl}"`,
    );
  }
  return apiUrl;
}

export function readAppConfig(): AppConfig {
  return {apiUrl: getApiUrl(), appVersion: version};
}

export function readMapboxToken(): string | null {
  return Config.MAPBOX_ACCESS_TOKEN?.trim() || null;
}
