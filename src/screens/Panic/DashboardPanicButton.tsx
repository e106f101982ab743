import type { ReactElement } from 'react';

import { PanicControl } from './PanicControl';

export function DashboardPanicButton(): ReactElement {
  return <PanicControl variant="dashboard" />;
}
