import escapeHtml from 'escape-html';

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }
}

function renderValue(value) {
  if (value instanceof HtmlFragment) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return [null, undefined, false].includes(value) ? '' : escapeHtml(value);
}

/**
 * A template tag that escapes every value except the result of another `html` template.
 * Arrays are concatenated; null, undefined and false render nothing.
 */
export function html(strings, ...values) {
  return new HtmlFragment(
    strings.map((text, index) => text + renderValue(values[index])).join(''),
  );
}
