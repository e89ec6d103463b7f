import {type ApiClient, createApiClient} from '@/api/apiClient';
import {sessionAtom} from '@/atoms/session';
import {createAppStore, type JotaiStore} from '@/atoms/store';
import {isOfflineAtom} from '@/atoms/syncStatus';
import type {Services} from '@/services/Services';
import {correctLockoutClock} from '@/session/lockout';
import {
  createSessionManager,
  type SessionActions,
} from '@/session/sessionManager';
import {createMapDownloads, type MapActions} from '@/sync/mapDownloads';
import {createSyncActions, type SyncActions} from '@/sync/syncActions';
import {startSyncEngine, type SyncEngine} from '@/sync/syncEngine';

type ManagerApi = Pick<
  ApiClient,
  'createProperty' | 'updateProperty' | 'deleteProperty' | 'uploadImage'
>;

export interface AppRuntime {
  store: JotaiStore;
  /** Begins syncing and returns the function that stops it. Can be called again after that. */
  start(): () => void;
  api: ManagerApi;
  session: SessionActions;
  sync: SyncActions;
  maps: MapActions;
}

/** Assembles the app's state and logic for one device. Sends nothing until start. */
export function createAppRuntime(services: Services): AppRuntime {
  const store = createAppStore(services);
  let engine: SyncEngine | null = null;

  const sessionManager = createSessionManager({
    store,
    services,
    getApi: () => api,
    onAccessCodeReplacementEnd: () => engine?.resync(),
  });
  const {credentials, renewSession} = sessionManager;
  const api = createApi();
  const mapDownloads = createMapDownloads({store, services, api});

  function createApi(signal?: AbortSignal): ApiClient {
    return createApiClient({
      apiUrl: services.config.apiUrl,
      transport: services.transport,
      credentials,
      onReachability: isReachable => store.set(isOfflineAtom, !isReachable),
      signal,
    });
  }

  function stopEngine(): void {
    engine?.stop();
    engine = null;
  }

  function start(): () => void {
    let engineUserId: string | undefined;

    /** Runs one engine per session, so that no response outlives its session. */
    function restartEngineOnUserChange(): void {
      const userId = store.get(sessionAtom)?.userId;
      if (userId === engineUserId) {
        return;
      }
      engineUserId = userId;
      stopEngine();
      if (userId !== undefined) {
        engine = startSyncEngine({
          store,
          services,
          credentials,
          createApi,
          renewSession,
        });
      }
    }

    sessionManager.clearEndedSession();
    correctLockoutClock(store);
    restartEngineOnUserChange();
    const stopFunctions = [
      store.sub(sessionAtom, restartEngineOnUserChange),
      services.appLifecycle.subscribe(() => correctLockoutClock(store)),
      mapDownloads.start(),
      stopEngine,
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  return {
    store,
    start,
    api,
    session: sessionManager.actions,
    maps: mapDownloads.actions,
    sync: createSyncActions({
      store,
      createUuid: () => services.createUuid(),
      getEngine: () => engine,
    }),
  };
}
