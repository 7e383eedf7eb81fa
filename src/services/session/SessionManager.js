import isDeepEqual from 'fast-deep-equal';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { createMutex } from '../../utils/createMutex.js';
import { createConnectionError } from '../../utils/timeout.js';
import {
  clearCaches,
  getCacheKeyPrefix,
  throwStorageError,
} from '../sync/cacheStorage.js';
import { openUserData } from '../sync/openUserData.js';
import {
  fetchDocument,
  resetConnection,
  subscribeToDocument,
} from '../sync/serverQueries.js';
import { createProfile } from './createProfile.js';
import { signInWithPassword } from './signInWithPassword.js';

const PROFILE_KEY = 'session/profile';

/**
 * Tracks who is logged in, and opens that user's data. The app opens from the stored profile,
 * because on a hanging network the Auth SDK takes 60 s to report its state.
 */
export class SessionManager {
  state = createStore(() => ({
    // One of restoring, failed, signedOut, noAccess and signedIn.
    status: 'restoring',
    user: null,
    userData: null,
    isExpired: false,
  }));
  #services;
  #unsubscribeFromAuth;
  #unsubscribeFromProfile;
  #runExclusively = createMutex();

  constructor(services) {
    this.#services = services;
  }

  /** Restores the stored session. It can be called again after a failure. */
  start() {
    this.#runInBackground(async () => {
      await this.#releaseResources();
      const storedProfile = await this.#services.storage.getItem(PROFILE_KEY);
      if (storedProfile) {
        await this.#openSession(JSON.parse(storedProfile));
      } else {
        this.state.setState({ status: 'signedOut' });
      }
      this.#unsubscribeFromAuth = onAuthStateChanged(
        this.#services.firebase.auth,
        () => this.#runInBackground(() => this.#handleAuthChange()),
      );
    });
  }

  stop() {
    this.#runInBackground(() => this.#releaseResources());
  }

  signIn(credentials) {
    const { firebase, connectivity } = this.#services;
    return this.#runExclusively(async () => {
      if (!connectivity.getState().hasNetwork) {
        throw createConnectionError('Sign-in requires a network.');
      }
      const authUser = await signInWithPassword(firebase.auth, credentials);
      // After an outage, Firestore fails every read until its backoff has elapsed.
      await resetConnection(firebase.firestore);
      const profile = createProfile(
        authUser,
        await fetchDocument(firebase.firestore, `users/${authUser.uid}`),
      );
      await this.#storeProfile(profile);
      await this.#openSession(profile);
      this.#subscribeToProfile(authUser);
    });
  }

  signOut() {
    return this.#runExclusively(() => this.#endSession({ isExpired: false }));
  }

  #reportError = error => this.#services.crashReporter.reportError(error);

  #runInBackground(task) {
    this.#runExclusively(task).catch(error => {
      this.#reportError(error);
      this.state.setState({ status: 'failed' });
    });
  }

  async #releaseResources() {
    this.#unsubscribeFromAuth?.();
    this.#unsubscribeFromProfile?.();
    await this.state.getState().userData?.close();
  }

  #storeProfile(profile) {
    return this.#services.storage
      .setItem(PROFILE_KEY, JSON.stringify(profile))
      .catch(throwStorageError);
  }

  async #handleAuthChange() {
    const { user } = this.state.getState();
    const authUser = this.#services.firebase.auth.currentUser;
    if (user && authUser?.uid === user.id) {
      this.#subscribeToProfile(authUser);
    } else if (user || authUser) {
      // Tokens without a profile are left by an interrupted login or logout, or a reinstall on iOS.
      await this.#endSession({ isExpired: Boolean(user) });
    }
  }

  #subscribeToProfile(authUser) {
    this.#unsubscribeFromProfile?.();
    this.#unsubscribeFromProfile = subscribeToDocument(
      this.#services.firebase.firestore,
      `users/${authUser.uid}`,
      {
        onDocument: userDocument =>
          this.#runInBackground(() =>
            this.#applyProfile(createProfile(authUser, userDocument)),
          ),
        onError: this.#reportError,
      },
    );
  }

  async #applyProfile(profile) {
    const { user, userData } = this.state.getState();
    if (user?.id !== profile.id || isDeepEqual(user, profile)) {
      return;
    }
    if (profile.active && userData?.cacheKey === getCacheKeyPrefix(profile)) {
      this.state.setState({ user: profile });
    } else {
      await userData?.close();
      await this.#openSession(profile);
    }
    await this.#storeProfile(profile).catch(this.#reportError);
  }

  async #openSession(user) {
    const hasAccess = user.active && user.role !== null;
    const userData = hasAccess
      ? await openUserData(this.#services, user)
      : null;
    this.#services.crashReporter.setRole(user.role);
    this.state.setState({
      status: hasAccess ? 'signedIn' : 'noAccess',
      user,
      userData,
      isExpired: false,
    });
    await clearCaches(this.#services.storage, hasAccess ? user : null).catch(
      this.#reportError,
    );
  }

  async #endSession({ isExpired }) {
    const { firebase, storage, crashReporter } = this.#services;
    await storage.removeItem(PROFILE_KEY);
    this.#unsubscribeFromProfile?.();
    await this.state.getState().userData?.close();
    crashReporter.setRole(null);
    this.state.setState({
      status: 'signedOut',
      user: null,
      userData: null,
      isExpired,
    });
    // Not awaited: on a hanging network it blocks for 60 s.
    signOut(firebase.auth).catch(this.#reportError);
    await clearCaches(storage);
  }
}
