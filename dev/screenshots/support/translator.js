const fs = require('node:fs');
const path = require('node:path');
const { createInstance } = require('i18next');
const { PROJECT_DIRECTORY } = require('../../stack/paths');

/** Returns the app's `t` function for `language`, so that a scene can find text in any variant. */
function createTranslator(language) {
  const directory = path.join(PROJECT_DIRECTORY, 'src/i18n', language);
  const namespaces = fs
    .readdirSync(directory)
    .map(file => [path.basename(file, '.json'), require(path.join(directory, file))]);
  const i18n = createInstance({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.init();
  return i18n.t;
}

module.exports = { createTranslator };
