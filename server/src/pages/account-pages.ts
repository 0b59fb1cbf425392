import type { Problem } from '../core/problems';
import type { Settings } from '../core/settings';
import type { Authorization } from '../services/accounts/codes';
import { MIN_PASSWORD_LENGTH } from '../services/accounts/credentials';
import { type Field, field, notice } from './fields';
import { type Html, html } from './html';
import type { Page } from './layout';

/** A form that failed validation. It is rendered again with what was typed, except passwords. */
export interface Refusal {
  typed: Record<string, unknown>;
  problem: Problem;
}

const NAME: Field = { name: 'name', label: 'Name', autocomplete: 'name' };
const EMAIL: Field = { name: 'email', label: 'Email', type: 'email', autocomplete: 'username' };
const PASSWORD: Field = { name: 'password', label: 'Password', type: 'password', autocomplete: 'current-password' };
const NEW_PASSWORD: Field = {
  ...PASSWORD,
  autocomplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
};

function form(
  fields: Field[],
  action: string,
  refusal?: Refusal,
  { target, hidden }: { target?: string; hidden?: Html } = {},
) {
  const errors = refusal?.problem.extras.errors;
  const inputs = fields.map((input) => {
    const typed = refusal?.typed[input.name];
    const value = typeof typed === 'string' && input.type !== 'password' ? typed : undefined;
    return field({ ...input, value, error: errors?.find((error) => error.field === input.name)?.message });
  });
  return html`<form method="post" ${target && html`action="${target}"`} novalidate>
    ${!errors && notice(refusal?.problem.message)} ${inputs} ${hidden}
    <button class="button">${action}</button>
  </form>`;
}

/** Keeps the app's request while the owner moves between the pages. */
const link = (page: string, label: string, authorization: Authorization, style = 'quiet') =>
  html`<a class="button ${style}" href="/auth/${page}?${new URLSearchParams(authorization).toString()}">${label}</a>`;

export const signInPage = (authorization: Authorization, refusal?: Refusal): Page => ({
  title: 'Sign in',
  leadsTo: [authorization.redirect_uri],
  body: html`<p class="muted">Welcome back to your garage.</p>
    ${form([EMAIL, PASSWORD], 'Sign in', refusal)}
    <div>
      ${link('forgot-password', 'Forgot your password?', authorization)}
      ${link('create-account', 'New here? Create an account', authorization)}
    </div>`,
});

export const createAccountPage = (authorization: Authorization, refusal?: Refusal): Page => ({
  title: 'Create account',
  leadsTo: [authorization.redirect_uri],
  body: html`<p class="muted">One place for your readings, warranty and claims.</p>
    ${form([NAME, EMAIL, NEW_PASSWORD], 'Create account', refusal)}
    ${link('sign-in', 'Have an account? Sign in', authorization)}`,
});

export const forgotPasswordPage = (authorization: Authorization, refusal?: Refusal): Page => ({
  title: 'Forgot your password?',
  body: html`<p class="muted">We’ll email you a link to choose a new one.</p>
    ${form([EMAIL], 'Send link', refusal)} ${link('sign-in', 'Back to sign in', authorization)}`,
});

export const askStaffPage = (authorization: Authorization, settings: Settings): Page => ({
  title: 'Forgot your password?',
  body: html`<p class="muted">
      Ask ${settings.administratorName ?? 'your contract administrator'} for a link to choose a new one.
    </p>
    ${
      settings.administratorPhone
        ? html`<a class="button" href="tel:${settings.administratorPhone}">Call ${settings.administratorPhone}</a>`
        : html`<p class="muted">Look for the phone number on your contract.</p>`
    }
    ${link('sign-in', 'Back to sign in', authorization, 'secondary')}`,
});

export const linkSentPage = (authorization: Authorization): Page => ({
  title: 'Check your email',
  body: html`<p class="muted">If that email has an account, a link is on its way. It works once, for an hour.</p>
    ${link('sign-in', 'Back to sign in', authorization, 'secondary')}`,
});

/** Moves the link's token from the fragment into the form. Submitting a dead link shows why it doesn't work. */
const RESET_SCRIPT = `
const form = document.forms[0];
async function readToken() {
  const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
  form.token.value = token;
  const reply = await fetch('/auth/reset-password/check', { method: 'POST', body: new URLSearchParams({ token }) });
  if (reply.status === 410) form.submit();
}
addEventListener('hashchange', readToken);
if (!form.token.value) readToken();`;

export const resetPasswordPage = (token = '', refusal?: Refusal): Page => ({
  title: 'Choose a new password',
  script: RESET_SCRIPT,
  body: html`<p class="muted">This signs you out on every device.</p>
    <noscript>${notice('Turn on JavaScript to use this link.')}</noscript>
    ${form([{ ...NEW_PASSWORD, label: 'New password' }], 'Save password', refusal, {
      // Not the link's own address, or a link opened in the same tab afterwards would only change the fragment.
      target: '/auth/reset-password?submitted',
      hidden: html`<input type="hidden" name="token" value="${token}" />`,
    })}`,
});

const OPEN_WEB_APP = html`<a class="button secondary" href="/">Open in this browser</a>`;

export const passwordChangedPage: Page = {
  title: 'Password changed',
  body: html`<p class="muted">Go back to the app and sign in with your new password.</p>
    ${OPEN_WEB_APP}`,
};

/** Adds who runs this service, and their privacy policy. */
export const withProvider = (page: Page, { administratorName, privacyUrl }: Settings): Page => ({
  ...page,
  body: html`${page.body}
    <footer>
      ${administratorName && html`<p class="muted">Provided by ${administratorName}</p>`}
      ${privacyUrl && html`<a class="button quiet" href="${privacyUrl}" target="_blank" rel="noreferrer">Privacy policy</a>`}
    </footer>`,
});

export const problemPage = ({ message, code }: Problem): Page => ({
  title: 'That didn’t work',
  body: html`${notice(message)} ${code === 'link_expired' && OPEN_WEB_APP}`,
});
