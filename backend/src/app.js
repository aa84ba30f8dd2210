import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { handleError } from './common/middleware/errorHandler.js';
import { handleNotFound } from './common/middleware/notFound.js';
import { createContentRouter } from './modules/content/content.routes.js';

const CORS_OPTIONS = {
  methods: ['GET', 'HEAD'],
  exposedHeaders: ['Accept-Ranges', 'Content-Length', 'Content-Range', 'ETag'],
  maxAge: 86400,
};

export function createApp({ contentDirectory }) {
  const app = express();

  // The content is public, so pages on any origin may embed it.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors(CORS_OPTIONS));

  app.get('/health', (request, response) => response.set('Cache-Control', 'no-store').json({ status: 'ok' }));
  app.use(createContentRouter(contentDirectory));

  app.use(handleNotFound);
  app.use(handleError);
  return app;
}
