import { createStore } from 'zustand/vanilla';
import {
  applyTimeout,
  createConnectionError,
  getRetryDelayMs,
  REQUEST_TIMEOUT_MS,
} from '../../utils/timeout.js';
import { convertFirebaseError } from '../firebase/convertFirebaseError.js';
import { requireIdToken } from '../firebase/idToken.js';
import { runInitialSync } from './runInitialSync.js';
import { pingServer, resetConnection } from './serverQueries.js';
import { subscribeToChanges } from './subscribeToChanges.js';

// The SDK does not notice a connection that stays open and stops answering.
const HEARTBEAT_INTERVAL_MS = 60_000;
// While listeners are catching up, a ping tells a slow download from a dead connection.
const STALE_PING_DELAY_MS = 2_000;

/** Keeps the cache current, and knows whether the server is answering. */
export class SyncEngine {
  state = createStore(() => ({
    isOnline: true,
    // True from the start of a connection until every listener is current or it fails.
    isSyncing: false,
    isInitialSyncComplete: false,
    initialSyncProgress: 0,
    lastSyncedAt: null,
    error: null,
  }));
  #options;
  #connection = new AbortController();
  #timer;
  #failureCount = 0;

  constructor({
    firebase,
    userId,
    collections,
    cache,
    checkpoint,
    reportError,
  }) {
    this.#options = {
      ...firebase,
      userId,
      collections,
      cache,
      checkpoint,
      reportError,
    };
    const { isInitialSyncComplete, lastSyncedAt } = checkpoint.values;
    this.state.setState({ isInitialSyncComplete, lastSyncedAt });
    this.#connection.abort();
  }

  /** Recreates the listeners from the cursor; Firestore would bill resumed ones from their start. */
  async connect() {
    this.disconnect();
    this.#connection = new AbortController();
    const { signal } = this.#connection;
    this.state.setState({ isSyncing: true });
    this.#schedulePing(STALE_PING_DELAY_MS);
    try {
      await this.#synchronize(signal);
    } catch (error) {
      this.#handleFailure(signal, error);
    }
  }

  disconnect() {
    this.#connection.abort();
    clearTimeout(this.#timer);
    this.state.setState({ isSyncing: false });
  }

  markOffline() {
    this.disconnect();
    this.state.setState({
      isOnline: false,
      error: createConnectionError('The device has no network.'),
    });
  }

  /** Goes offline and starts reconnecting unless the server answers a ping. */
  async verifyConnection() {
    const { signal } = this.#connection;
    if (signal.aborted) {
      return;
    }
    try {
      await pingServer(this.#options.firestore);
    } catch (error) {
      this.#handleFailure(signal, error);
    }
    if (signal.aborted) {
      return;
    }
    if (this.state.getState().isSyncing) {
      this.#schedulePing(REQUEST_TIMEOUT_MS);
    } else {
      this.#handleCurrent(this.#options.checkpoint.values.cursor);
    }
  }

  async #synchronize(signal) {
    const { auth, firestore, userId, checkpoint } = this.#options;
    const { error: previousError } = this.state.getState();
    // A denial may come from an outdated role claim, and the first cursor is a new token's issue time.
    const forceRefresh =
      previousError?.code === 'permission-denied' || !checkpoint.values.cursor;
    const idToken = await applyTimeout(
      requireIdToken(auth, userId, { forceRefresh }),
    );
    if (previousError?.code === 'unavailable' && !signal.aborted) {
      await resetConnection(firestore);
    }
    if (!checkpoint.values.cursor) {
      await checkpoint.saveValues({
        cursor: new Date(idToken.claims.iat * 1000).toISOString(),
      });
    }
    if (!checkpoint.values.isInitialSyncComplete && !signal.aborted) {
      await runInitialSync({
        ...this.#options,
        signal,
        onProgress: initialSyncProgress =>
          this.state.setState({
            initialSyncProgress,
            isOnline: true,
            error: null,
          }),
      });
    }
    if (signal.aborted) {
      return;
    }

    this.state.setState({ isInitialSyncComplete: true });
    subscribeToChanges({
      ...this.#options,
      cursor: checkpoint.values.cursor,
      signal,
      onCurrent: cursor => this.#handleCurrent(cursor),
      onStale: () => this.#handleStale(),
      onError: error => this.#handleFailure(signal, error),
    });
  }

  #handleCurrent(cursor) {
    const lastSyncedAt = new Date().toISOString();
    this.#failureCount = 0;
    this.#schedulePing(HEARTBEAT_INTERVAL_MS);
    this.state.setState({
      isOnline: true,
      isSyncing: false,
      lastSyncedAt,
      error: null,
    });
    this.#options.checkpoint
      .saveValues({ cursor, lastSyncedAt })
      .catch(this.#options.reportError);
  }

  #handleStale() {
    if (!this.state.getState().isSyncing) {
      this.state.setState({ isSyncing: true });
      this.#schedulePing(STALE_PING_DELAY_MS);
    }
  }

  #handleFailure(signal, cause) {
    if (signal.aborted) {
      return;
    }
    const error = convertFirebaseError(cause);
    if (error.code === 'internal' && this.#failureCount === 0) {
      this.#options.reportError(cause);
    }
    this.disconnect();
    this.#timer = setTimeout(
      () => this.connect(),
      getRetryDelayMs(this.#failureCount),
    );
    this.#failureCount += 1;
    this.state.setState({ isOnline: error.code !== 'unavailable', error });
  }

  #schedulePing(delayMs) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.verifyConnection(), delayMs);
  }
}
