// A template tag that escapes every interpolated value, so user text cannot become markup.
import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/** Nested templates and arrays of them are inserted as markup; null and false render nothing. */
export function renderHtml(strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
}
