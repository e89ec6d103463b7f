import type {ApiClient} from '@/api/apiClient';
import {isRequestError} from '@/api/ApiError';
import type {Credentials} from '@/api/requestSender';
import type {ServerEvent} from '@/api/types';
import type {JotaiStore} from '@/atoms/store';
import {isOfflineAtom} from '@/atoms/syncStatus';
import type {Services} from '@/services/Services';

import {applyGateCode} from './cacheUpdates';
import {createEditSender} from './editSender';
import {createEventSocket} from './eventSocket';
import {createRefresher} from './refresher';

export interface SyncEngine {
  refreshCache(): Promise<void>;
  scheduleEdit(propertyId: string): void;
  /** Sends pending edits, refreshes, and reopens the socket. */
  resync(): void;
  /** Cancels all requests and timers; no response is applied afterwards. */
  stop(): void;
}

export interface SyncEngineOptions {
  store: JotaiStore;
  services: Services;
  credentials: Credentials;
  createApi(signal: AbortSignal): ApiClient;
  renewSession(api: ApiClient): Promise<void>;
}

/** Keeps one session in sync: decides when to refresh, send edits and hold the socket. */
export function startSyncEngine({
  store,
  services,
  credentials,
  createApi,
  renewSession,
}: SyncEngineOptions): SyncEngine {
  const {appLifecycle, config, connectivity, crashReporter, transport} =
    services;
  const controller = new AbortController();
  const {signal} = controller;
  const api = createApi(signal);
  let hasNetwork = true;
  let isSessionCheckDue = true;

  const socket = createEventSocket({
    apiUrl: config.apiUrl,
    transport,
    credentials,
    onEvent: handleEvent,
    onConnectionLost: () => refresher.refreshCache(),
  });
  const refresher = createRefresher({
    store,
    api,
    signal,
    isForeground: () => appLifecycle.isForeground(),
    isSocketLive: socket.isLive,
    onRefreshed: checkSessionIfDue,
    reportError,
  });
  const editSender = createEditSender({
    store,
    api,
    signal,
    hasNetwork: () => hasNetwork,
    onPropertyDeleted: refresher.refreshCache,
    reportError,
  });

  function reportError(error: unknown): void {
    if (error instanceof Error && !isRequestError(error)) {
      crashReporter.recordError(error);
    }
  }

  function checkSessionIfDue(): void {
    if (isSessionCheckDue) {
      isSessionCheckDue = false;
      renewSession(api).catch(error => {
        isSessionCheckDue = true;
        reportError(error);
      });
    }
  }

  function handleEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'authenticated':
        editSender.flushEdits();
        refresher.refreshCache();
        break;
      case 'gatecode.updated':
        applyGateCode(store, event.gateCode);
        break;
      case 'properties.changed':
        refresher.refreshCache();
        break;
      case 'heartbeat':
        refresher.handleHeartbeat();
        break;
    }
  }

  function openSocketAndRefresh(): void {
    if (appLifecycle.isForeground()) {
      socket.open();
    }
    refresher.refreshCache();
  }

  function resync(): void {
    editSender.flushEdits();
    openSocketAndRefresh();
  }

  function handleConnectivity(isConnected: boolean): void {
    if (isConnected === hasNetwork) {
      return;
    }
    hasNetwork = isConnected;
    if (isConnected) {
      resync();
    } else {
      // The report can be wrong, so it blocks nothing and a request verifies it.
      store.set(isOfflineAtom, true);
      refresher.refreshCache();
    }
  }

  function handleLifecycle(isForeground: boolean): void {
    if (isForeground) {
      isSessionCheckDue = true;
      resync();
    } else {
      socket.close();
    }
  }

  const unsubscribeConnectivity = connectivity.subscribe(handleConnectivity);
  const unsubscribeLifecycle = appLifecycle.subscribe(handleLifecycle);
  editSender.scheduleStoredEdits();
  openSocketAndRefresh();
  checkSessionIfDue();

  return {
    refreshCache: refresher.refreshCache,
    scheduleEdit: editSender.scheduleEdit,
    resync,
    stop() {
      unsubscribeConnectivity();
      unsubscribeLifecycle();
      socket.close();
      controller.abort();
    },
  };
}
