import { html } from './html';
import type { Page } from './layout';

export const usedConnectLinkPage: Page = {
  title: 'This link has been used',
  body: html`<p>Go back to the app. If your car isn’t connected yet, choose Connect vehicle again.</p>`,
};
