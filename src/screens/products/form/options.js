import { createUuid } from '../../../utils/ids';

// An option is a colour or a size in the form: `{id, name, savedName?}`. Its `id` survives a
// rename, so barcodes and quantities stay with it.

/** The ID of the absent option, which the first option takes over as it does on the server. */
export const BLANK_OPTION = { id: 'blank', name: '' };

export const MAX_OPTION_NAME_LENGTH = 100;

const NAME_SEPARATOR = /[,，、;]/;

export const normalizeName = name => name.trim().normalize('NFC');

export const getNameKey = name => normalizeName(name).toLowerCase();

export const toSavedOptions = names =>
  names.map((name, index) => ({ id: `saved-${index}`, name, savedName: name }));

export const hasOption = (options, name) =>
  options.some(option => getNameKey(option.name) === getNameKey(name));

/** Appends the names that are new. One that was removed from `savedOptions` gets its place back. */
export function addOptions(options, names, savedOptions) {
  const nextOptions = [...options];
  for (const name of names.map(normalizeName)) {
    if (name && !hasOption(nextOptions, name)) {
      const removedOption = savedOptions.find(
        saved => hasOption([saved], name) && !nextOptions.some(({ id }) => id === saved.id),
      );
      const isFirst = nextOptions.length === 0 && savedOptions.length === 0;
      nextOptions.push(removedOption ?? { id: isFirst ? BLANK_OPTION.id : createUuid(), name });
    }
  }
  return nextOptions;
}

/** Splits typed text such as "Black, White" into names. */
export const parseNames = text => text.split(NAME_SEPARATOR);

export function moveOption(options, index, offset) {
  const nextOptions = [...options];
  nextOptions.splice(index + offset, 0, ...nextOptions.splice(index, 1));
  return nextOptions;
}

/** Renaming can leave a name blank or make two the same. */
export function areNamesValid(options) {
  const keys = options.map(option => getNameKey(option.name));
  return keys.every(Boolean) && new Set(keys).size === keys.length;
}

export const listRenames = options =>
  options
    .filter(option => option.savedName && option.savedName !== normalizeName(option.name))
    .map(option => ({ old_name: option.savedName, new_name: normalizeName(option.name) }));
