import { html } from './html';

export interface Field {
  name: string;
  label: string;
  type?: 'text' | 'email' | 'password';
  autocomplete?: string;
  value?: string;
  hint?: string;
  error?: string;
}

/** A labeled input, with its error or hint beneath it. */
export function field({ name, label, type = 'text', autocomplete = 'off', value, hint, error }: Field) {
  const note = error ?? hint;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      autocomplete="${autocomplete}"
      value="${value}"
      required
      ${error && html`aria-invalid="true" autofocus`}
      ${note && html`aria-describedby="${name}-note"`}
    />
    ${note && html`<p id="${name}-note" class="${error ? 'error' : 'caption'}">${note}</p>`}
  </div>`;
}

export const notice = (text: string | undefined) => text && html`<p class="notice" role="alert">${text}</p>`;
