import type { ServicePorts } from '../emulators/config';
import type { NetworkConditions } from './createNetworkConditions';

export interface ProxyRoute {
  conditions: NetworkConditions;
  service: keyof ServicePorts;
  upstreamPort: number;
}
