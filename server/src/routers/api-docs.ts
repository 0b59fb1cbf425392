import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { problemSchema } from '@warranty-garage/domain/schemas';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../../../package.json';
import type { Api } from '../core/module';

const DESCRIPTION =
  'Distances are in km, pressures in kPa and money in major units. Every error is an RFC 9457 problem with a stable `code`.';

/** The OpenAPI page at `/api/docs`, and its document at `/api/docs/json`. Register it before the routes. */
export async function registerApiDocs(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Warranty Garage', version, description: DESCRIPTION },
      components: {
        securitySchemes: {
          owner: { type: 'http', scheme: 'bearer', description: 'A session token.' },
          admin: { type: 'http', scheme: 'bearer', description: 'An admin key.' },
        },
      },
    },
    transform(route) {
      const { url, schema } = route;
      if (!url.startsWith('/api/')) return { url, schema: { hide: true } };
      const response = { ...(schema?.response as object), default: problemSchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs', staticCSP: true, theme: { title: 'Warranty Garage API' } });
  app.get('/docs', (_request, reply) => reply.redirect('/api/docs'));
}
