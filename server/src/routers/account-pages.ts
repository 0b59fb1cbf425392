import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { beginProblemReply } from '../core/error-handler';
import { notFound } from '../core/problems';
import type { Router } from '../core/module';
import * as pages from '../pages/account-pages';
import { type Page, sendPage } from '../pages/layout';
import { grantCode, readAuthorization } from '../services/accounts/codes';
import { checkResetLink, requestResetMail, resetPassword } from '../services/accounts/password-reset';
import { checkPassword, createAccount } from '../services/accounts/sign-in';
import { clientAddress } from './client-address';

const SEE_OTHER = 303;

const typedInto = (request: FastifyRequest): Record<string, unknown> => ({ ...(request.body as object) });

const resetToken = (request: FastifyRequest) => z.string().catch('').parse(typedInto(request).token);

export const accountPages: Router = (api, ctx) => {
  const send = (reply: FastifyReply, page: Page) => sendPage(reply, pages.withProvider(page, ctx.settings));
  const authorization = (request: FastifyRequest) => readAuthorization(ctx, request.query);

  /** Route options that answer a failure with the form again. If that throws, the scope's handler takes over. */
  const redrawing = (form: (request: FastifyRequest, refusal: pages.Refusal) => Page) => ({
    errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
      const problem = beginProblemReply(error, request, reply);
      void send(reply, form(request, { typed: typedInto(request), problem }));
    },
  });

  api.setErrorHandler((error: FastifyError, request, reply) =>
    send(reply, pages.problemPage(beginProblemReply(error, request, reply))),
  );

  api.get('/auth/sign-in', (request, reply) => send(reply, pages.signInPage(authorization(request))));

  api.post(
    '/auth/sign-in',
    redrawing((request, refusal) => pages.signInPage(authorization(request), refusal)),
    async (request, reply) => {
      const asked = authorization(request);
      const userId = await checkPassword(ctx, typedInto(request), clientAddress(request));
      return reply.redirect(await grantCode(ctx, userId, asked), SEE_OTHER);
    },
  );

  api.get('/auth/create-account', (request, reply) => send(reply, pages.createAccountPage(authorization(request))));

  api.post(
    '/auth/create-account',
    redrawing((request, refusal) => pages.createAccountPage(authorization(request), refusal)),
    async (request, reply) => {
      const asked = authorization(request);
      const userId = await createAccount(ctx, typedInto(request), clientAddress(request), asked);
      return reply.redirect(await grantCode(ctx, userId, asked), SEE_OTHER);
    },
  );

  api.get('/auth/forgot-password', (request, reply) => {
    const asked = authorization(request);
    return send(reply, ctx.settings.mail ? pages.forgotPasswordPage(asked) : pages.askStaffPage(asked, ctx.settings));
  });

  api.post(
    '/auth/forgot-password',
    redrawing((request, refusal) => pages.forgotPasswordPage(authorization(request), refusal)),
    async (request, reply) => {
      const asked = authorization(request);
      if (!ctx.settings.mail) throw notFound('mail service');
      await requestResetMail(ctx, typedInto(request), clientAddress(request));
      return send(reply, pages.linkSentPage(asked));
    },
  );

  api.get('/auth/reset-password', (_request, reply) => send(reply, pages.resetPasswordPage()));

  api.post('/auth/reset-password/check', async (request, reply) => {
    await checkResetLink(ctx, resetToken(request));
    return reply.status(204).send();
  });

  api.post(
    '/auth/reset-password',
    redrawing((request, refusal) =>
      refusal.problem.code === 'link_expired'
        ? pages.problemPage(refusal.problem)
        : pages.resetPasswordPage(resetToken(request), refusal),
    ),
    async (request, reply) => {
      await resetPassword(ctx, resetToken(request), typedInto(request));
      return send(reply, pages.passwordChangedPage);
    },
  );
};
