import type { Firestore } from 'firebase-admin/firestore';

import type { Community } from '../seed/types';
import type { PreviewServer } from './servePreview';

import { createNetworkConditions } from '../network/createNetworkConditions';
import { startFaultProxy } from '../network/startFaultProxy';
import { bundlePreview } from './bundlePreview';
import { createPanelApi } from './createPanelApi';
import { servePreview } from './servePreview';

/** Serves the phone with its panel, and reloads the phone after every source change. */
export async function startDevPreview(
  firestore: Firestore,
  community: Community,
  port: number,
): Promise<PreviewServer> {
  let buildNumber = 0;
  const bundle = await bundlePreview({
    isProduction: false,
    onRebuild: () => {
      buildNumber += 1;
    },
  });
  const network = createNetworkConditions();
  const proxy = await startFaultProxy(network);
  const handleApiRequest = createPanelApi({
    community,
    firestore,
    getBuildNumber: () => buildNumber,
    network,
    ports: proxy.ports,
  });
  const server = await servePreview(bundle, { handleApiRequest, port });

  return {
    async close() {
      await Promise.all([server.close(), proxy.close(), bundle.dispose()]);
    },
    url: server.url,
  };
}
