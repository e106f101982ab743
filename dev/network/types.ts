import type { ServicePorts } from '../emulators/config';
import type { ChannelTracker } from './createChannelTracker';
import type { NetworkConditions } from './createNetworkConditions';

export interface ProxyRoute {
  channelTracker: ChannelTracker;
  conditions: NetworkConditions;
  service: keyof ServicePorts;
  upstreamPort: number;
}
