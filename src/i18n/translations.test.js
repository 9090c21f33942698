import fs from 'fs';
import { get, isString, uniq } from 'lodash';
import path from 'path';

import { findLanguage, resources } from './index';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|other)$/;
const NAMESPACE_CALL = /(?:useTranslation\(|getFixedT\(\w+, )'(\w+)'/g;
const LITERAL_KEY_CALL = /\bt\(\s*'([\w:.]+)'/g;

const findMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    isString(value) ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns "namespace.key {{placeholders}}" for each message. Only English has singular forms. */
function listSignatures(language) {
  return flattenMessages(resources[language])
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, ...uniq(findMatches(text, /{{(\w+)/g)).sort()].join(' '))
    .sort();
}

function listSourceFiles() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'));
}

function isKeyDefined(namespace, key) {
  return [key, `${key}_other`].some(fullKey => get(resources.en[namespace], fullKey));
}

/** A file that receives `t` as a parameter names no namespace, and may use any. */
function listUndefinedKeys(file) {
  const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
  const namedNamespaces = findMatches(source, NAMESPACE_CALL);
  const namespaces = namedNamespaces.length > 0 ? namedNamespaces : Object.keys(resources.en);
  return findMatches(source, LITERAL_KEY_CALL)
    .filter(key =>
      key.includes(':')
        ? !isKeyDefined(...key.split(':'))
        : !namespaces.some(namespace => isKeyDefined(namespace, key)),
    )
    .map(key => `${file}: ${key}`);
}

test.each(['zh', 'vi'])('%s has every English key, with the same placeholders', language => {
  expect(listSignatures(language)).toEqual(listSignatures('en'));
});

test('every English plural has a singular form', () => {
  const keys = flattenMessages(resources.en).map(([key]) => key);
  const pluralKeys = keys.filter(key => key.endsWith('_other'));

  expect(pluralKeys.filter(key => !keys.includes(key.replace(PLURAL_SUFFIX, '_one')))).toEqual([]);
});

test('every key that the code names is defined', () => {
  expect(listSourceFiles().flatMap(listUndefinedKeys)).toEqual([]);
});

test.each([
  ['zh-Hans-CN', 'zh'],
  ['vi_VN', 'vi'],
  ['fr-FR', 'en'],
])('a device in %s starts in %s', (languageTag, expected) => {
  expect(findLanguage(languageTag)).toBe(expected);
});
