import { escape } from 'lodash';

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return typeof value === 'boolean' ? '' : escape(value);
}

/**
 * A template tag that escapes every value, so users' text stays text. Its results and arrays of
 * them nest unescaped; booleans, null and undefined render nothing.
 */
export function html(literals, ...values) {
  const parts = literals.map((literal, index) => literal + renderValue(values[index]));
  return new Markup(parts.join(''));
}

/** Marks one of the app's own style sheets as safe. Never pass it users' text. */
export const renderStyleSheet = styleSheet => new Markup(`<style>${styleSheet}</style>`);
