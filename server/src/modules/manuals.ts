import type { Module } from '../core/module';
import { fileLinkRoutes, linkedFileRoutes } from '../routers/file-links';
import { catalogRoutes, makerPageRoutes } from '../routers/manual-catalog';
import { manualPlaceRoutes } from '../routers/manual-places';
import { catalogTextRoutes, manualRoutes } from '../routers/manuals';
import { pdfPageRoutes } from '../routers/pdf-pages';
import { readerRoutes } from '../routers/reader';
import { sweepFileLinks } from '../services/file-links/links';
import { extractText, rereadOutdatedTexts } from '../services/manuals/texts';
import { prerenderPages, startPrerendering } from '../services/pages/prerender';

export const manuals: Module = {
  owner: [manualRoutes, manualPlaceRoutes, pdfPageRoutes, fileLinkRoutes],
  admin: [catalogRoutes, catalogTextRoutes, makerPageRoutes],
  open: [linkedFileRoutes],
  pages: [readerRoutes],
  jobs: [extractText, prerenderPages],
  sweeps: [sweepFileLinks, rereadOutdatedTexts, startPrerendering],
};
