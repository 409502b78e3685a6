import escape from 'lodash/escape';

/** Markup that is safe to insert as it is. Only `html` and constant styles produce it. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | Markup | readonly Markup[] | false | null | undefined;

function renderInterpolation(value: Interpolation): string {
  if (!value) return '';
  if (typeof value === 'string') return escape(value);
  return 'source' in value ? value.source : value.map(renderInterpolation).join('');
}

/** A template tag that escapes every interpolated string and omits empty values. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    source: literals.map((literal, index) => literal + renderInterpolation(values[index])).join(''),
  };
}

/** Wraps text that the user typed, so that it keeps its line breaks and writing direction. */
export function renderUserText(text: string, className = ''): Markup | null {
  // Whitespace inside the element is significant.
  // prettier-ignore
  return text ? html`<div class="user-text ${className}">${text}</div>` : null;
}
