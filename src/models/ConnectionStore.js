import { types } from 'mobx-state-tree';

export const ConnectionStore = types
  .model('ConnectionStore', {
    /** Whether the device has a network. */
    isOnline: true,
    /** Whether the latest request got an answer other than a 5xx. */
    isServerReachable: true,
    isInForeground: true,
  })
  .actions(self => ({
    setOnline(isOnline) {
      self.isOnline = isOnline;
    },
    setServerReachable(isServerReachable) {
      self.isServerReachable = isServerReachable;
    },
    setInForeground(isInForeground) {
      self.isInForeground = isInForeground;
    },
  }));
