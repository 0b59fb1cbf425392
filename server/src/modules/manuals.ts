import type { Module } from '../core/module';
import { fileLinkRoutes, linkedFileRoutes } from '../routers/file-links';
import { catalogRoutes, makerPageRoutes } from '../routers/manual-catalog';
import { catalogTextRoutes, manualRoutes } from '../routers/manuals';
import { readerRoutes } from '../routers/reader';
import { sweepFileLinks } from '../services/file-links/links';
import { extractText, rereadOutdatedTexts } from '../services/manuals/texts';

export const manuals: Module = {
  owner: [manualRoutes, fileLinkRoutes],
  admin: [catalogRoutes, catalogTextRoutes, makerPageRoutes],
  open: [linkedFileRoutes],
  pages: [readerRoutes],
  jobs: [extractText],
  sweeps: [sweepFileLinks, rereadOutdatedTexts],
};
