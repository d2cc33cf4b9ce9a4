import { once } from 'node:events';
import type { Server } from 'node:http';
import { openDataset } from '@functions/dataset/dataset';
import cors from 'cors';
import express from 'express';
import { HOST, PREVIEW_SERVER_PORT } from '../addresses';
import { getBackendNowMs, setBackendNowMs } from '../backend/clock';
import { PREVIEW_EXPORT_DIRECTORY } from '../paths';
import { runCommand } from '../processes';
import { buildOverlayFeatures } from './overlay-features';
import { buildStreetTile } from './street-tiles';

export async function startPreviewServer(datasetDirectory: string): Promise<Server> {
  const dataset = openDataset(datasetDirectory);
  const overlayFeatures = buildOverlayFeatures(datasetDirectory);
  const app = express().use(cors(), express.json());

  app.get('/clock', (_request, response) => response.json({ nowMs: getBackendNowMs() }));
  app.put('/clock', (request, response) => {
    setBackendNowMs(request.body.nowMs);
    response.end();
  });
  app.get('/basemap/overlay.json', (_request, response) => response.json(overlayFeatures));
  app.get('/basemap/streets/:zoom/:x/:y', ({ params: { zoom, x, y } }, response) =>
    response.send(Buffer.from(buildStreetTile(dataset, Number(zoom), Number(x), Number(y)))),
  );
  app.use('/maplibre', express.static('node_modules/maplibre-gl/dist'));
  app.use('/fonts', express.static('node_modules/@expo-google-fonts/ibm-plex-sans-arabic'));
  app.use(express.static(PREVIEW_EXPORT_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: PREVIEW_EXPORT_DIRECTORY }));

  const server = app.listen(PREVIEW_SERVER_PORT, HOST);
  await once(server, 'listening');
  return server;
}

export function exportPreview(): Promise<void> {
  return runCommand('expo', ['export', '--platform', 'web', '--output-dir', PREVIEW_EXPORT_DIRECTORY, 'dev']);
}
