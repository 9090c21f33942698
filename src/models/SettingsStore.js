import { getEnv, types } from 'mobx-state-tree';

import { APPEARANCES, LANGUAGES, PAPER_SIZES } from '../constants/settings';
import { findLanguage } from '../i18n';

export const SETTINGS_VERSION = 1;

export const SettingsStore = types
  .model('SettingsStore', {
    chosenLanguage: types.maybeNull(types.enumeration(LANGUAGES.map(({ code }) => code))),
    paperSize: types.optional(types.enumeration(PAPER_SIZES), '80mm'),
    appearance: types.optional(types.enumeration(APPEARANCES), 'system'),
  })
  .views(self => ({
    /** Follows the device until the user chooses one. */
    get language() {
      const { system } = getEnv(self).deviceAdapters;
      return self.chosenLanguage ?? findLanguage(system.getLanguageTag());
    },
  }))
  .actions(self => ({
    setLanguage(language) {
      self.chosenLanguage = language;
    },
    setPaperSize(paperSize) {
      self.paperSize = paperSize;
    },
    setAppearance(appearance) {
      self.appearance = appearance;
    },
  }));
