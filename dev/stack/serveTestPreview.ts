// Serves the files that buildTestPreview.ts writes.
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { LOOPBACK_ADDRESS, TEST_STACK } from './addresses';
import { TEST_PREVIEW_DIRECTORY } from './buildTestPreview';

const app = new Hono().use(serveStatic({ root: TEST_PREVIEW_DIRECTORY }));

serve({ fetch: app.fetch, hostname: LOOPBACK_ADDRESS, port: TEST_STACK.ports.preview });
