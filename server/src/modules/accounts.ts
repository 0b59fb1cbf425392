import type { Module } from '../core/module';
import { accountPages } from '../routers/account-pages';
import { accountRoutes, sessionRoutes } from '../routers/accounts';
import { adminAccountRoutes } from '../routers/admin-accounts';
import { mailResetLink } from '../services/accounts/password-reset';
import { deleteExpiredCredentials } from '../services/accounts/sessions';

export const accounts: Module = {
  owner: [accountRoutes],
  admin: [adminAccountRoutes],
  open: [sessionRoutes],
  pages: [accountPages],
  jobs: [mailResetLink],
  sweeps: [deleteExpiredCredentials],
};
