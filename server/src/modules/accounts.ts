import type { Module } from '../core/module';
import { accountPages } from '../routers/account-pages';
import { accountRoutes, passwordResetRoutes, sessionRoutes } from '../routers/accounts';
import { mailResetLink } from '../services/accounts/password-reset';
import { forgetExpiredCredentials } from '../services/accounts/sessions';

export const accounts: Module = {
  owner: [accountRoutes],
  admin: [passwordResetRoutes],
  open: [sessionRoutes],
  pages: [accountPages],
  jobs: [mailResetLink],
  sweeps: [forgetExpiredCredentials],
};
