import { isEqual, noop } from 'lodash';
import { flow, getEnv, types } from 'mobx-state-tree';

import { DEFAULT_CURRENCY } from '../constants/currencies';
import * as sessionApi from '../services/api/session';
import { createSerialTask } from '../utils/scheduling';

export const SESSION_VERSION = 1;

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

/** The response of `GET /me` without `server_time`. */
const Profile = types.refinement(
  'Profile',
  types.frozen(),
  profile => Boolean(profile?.user) && Array.isArray(profile.stores),
);

export const SessionStore = types
  .model('SessionStore', {
    chosenServerAddress: types.maybeNull(types.string),
    token: types.maybeNull(types.string),
    tokenReceivedTime: 0,
    profile: types.maybeNull(Profile),
    chosenStoreId: types.maybeNull(types.string),
    /** The server's clock less the device's. */
    clockOffsetMs: 0,
    isSessionExpired: false,
  })
  .views(self => ({
    get serverAddress() {
      return self.chosenServerAddress ?? getEnv(self).deviceAdapters.server.defaultAddress;
    },
    get isSignedIn() {
      return self.token !== null;
    },
    get user() {
      return self.profile?.user ?? null;
    },
    get member() {
      return self.profile?.member ?? null;
    },
    get business() {
      return self.profile?.business ?? null;
    },
    get stores() {
      return self.profile?.stores.filter(store => store.active) ?? [];
    },
    get store() {
      return self.stores.find(store => store.id === self.chosenStoreId) ?? self.stores[0] ?? null;
    },
    get storeId() {
      return self.store?.id ?? null;
    },
    get currency() {
      return self.store?.currency ?? DEFAULT_CURRENCY;
    },
    get isOwner() {
      return self.member?.role === 'owner';
    },
    get isManager() {
      return self.isOwner || self.member?.role === 'manager';
    },
    getStore: storeId => self.profile?.stores.find(store => store.id === storeId),
    getFileUrl: path => self.serverAddress + path,
    getServerTime: () => new Date(Date.now() + self.clockOffsetMs).toISOString(),
    hasPermission: permission => self.member?.permissions.includes(permission) ?? false,

    /**
     * `access` is a list of permissions that are all required, or one of the levels below. A
     * member's screens work in the current store, so they all need one.
     */
    hasAccess(access = 'member') {
      const hasStore = self.member !== null && self.store !== null;
      if (Array.isArray(access)) {
        return hasStore && access.every(self.hasPermission);
      }
      return {
        signed_out: !self.isSignedIn,
        user: self.isSignedIn,
        non_member: self.isSignedIn && self.member === null,
        member_without_store: self.member !== null && !hasStore,
        member: hasStore,
        manager: hasStore && self.isManager,
        owner: self.isOwner,
      }[access];
    },
  }))
  .actions(self => {
    const { client } = getEnv(self);

    function setToken(token) {
      self.token = token;
      self.tokenReceivedTime = Date.now();
    }

    function setProfile({ server_time: serverTime, ...profile }) {
      self.clockOffsetMs = Date.parse(serverTime) - Date.now();
      if (!isEqual(profile, self.profile)) {
        self.profile = profile;
      }
    }

    function endSession() {
      self.token = null;
      self.profile = null;
    }

    return {
      refresh: createSerialTask(() => self.fetchProfile()),

      startSession: flow(function* (token) {
        setProfile(yield sessionApi.getProfile(client, token));
        setToken(token);
        self.isSessionExpired = false;
      }),

      signIn: flow(function* (request) {
        const { token } = yield sessionApi.signIn(client, request);
        yield self.startSession(token);
      }),

      signUp: flow(function* (request) {
        const { token } = yield sessionApi.signUp(client, request);
        yield self.startSession(token);
      }),

      createBusiness: flow(function* (request) {
        const { business, member, store } = yield sessionApi.createBusiness(client, request);
        self.profile = { user: self.user, business, member, stores: [store] };
      }),

      acceptInvite: flow(function* (inviteCode) {
        yield sessionApi.acceptInvite(client, inviteCode);
        yield self.refresh();
      }),

      fetchProfile: flow(function* () {
        const { token } = self;
        const profile = token && (yield sessionApi.getProfile(client, token));
        if (profile && self.token === token) {
          setProfile(profile);
        }
      }),

      renewOldToken: flow(function* () {
        const { token } = self;
        if (token && Date.now() - self.tokenReceivedTime > TOKEN_RENEWAL_AGE_MS) {
          const response = yield sessionApi.renewToken(client);
          if (self.token === token) {
            setToken(response.token);
          }
        }
      }),

      /** Signs out at once, offline too. A token that could not be revoked expires by itself. */
      signOut() {
        sessionApi.revokeToken(client, self.token).catch(noop);
        endSession();
      },

      /** Ends the session if `token`, which the server has refused, is still the current one. */
      expireToken(token) {
        if (token && token === self.token) {
          endSession();
          self.isSessionExpired = true;
        }
      },

      selectStore(storeId) {
        self.chosenStoreId = storeId;
      },

      setServerAddress(serverAddress) {
        self.chosenServerAddress = serverAddress;
      },
    };
  });
