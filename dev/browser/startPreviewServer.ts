import type { Server } from 'node:http';
import path from 'node:path';
import express from 'express';
import { loadConfig, runServer } from 'metro';
import { LOOPBACK_HOST, type EmulatorPorts } from '../emulators/emulatorSettings';
import { PROJECT_DIRECTORY } from '../projectPaths';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview');
const ICON_FONT_MODULE =
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

interface PreviewServerOptions {
  port: number;
  emulatorPorts: EmulatorPorts;
  shouldWatchFiles: boolean;
}

/** Serves the preview's page and fonts, and its bundle through Metro. */
export async function startPreviewServer({
  port,
  emulatorPorts,
  shouldWatchFiles,
}: PreviewServerOptions): Promise<Server> {
  const pageServer = express()
    .use(express.static(path.join(PREVIEW_DIRECTORY, 'public')))
    .use(
      '/fonts/roboto',
      express.static(path.dirname(require.resolve('@fontsource/roboto/400.css'))),
    )
    .use('/fonts/icons', express.static(path.dirname(require.resolve(ICON_FONT_MODULE))))
    .get('/emulator-ports.json', (_request, response) => {
      response.json(emulatorPorts);
    });
  const config = await loadConfig({
    config: path.join(PREVIEW_DIRECTORY, 'metro.config.js'),
    port,
  });
  const { httpServer } = await runServer(
    {
      ...config,
      reporter: {
        update: event => {
          if (event.type === 'bundling_error') {
            console.error(event.error.message);
          }
        },
      },
    },
    { host: LOOPBACK_HOST, watch: shouldWatchFiles, unstable_extraMiddleware: [pageServer] },
  );
  return httpServer;
}
