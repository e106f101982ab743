import { App } from '@/App';

import type { Phone } from './createPhone';

import { renderOnPhone } from './renderOnPhone';

export type RenderedApp = ReturnType<typeof renderOnPhone>;

/** The app is still loading when this resolves, so the first query is a `findBy`. */
export async function renderApp(phone: Phone): Promise<RenderedApp> {
  const { device, firebase, pushGateway } = phone;
  return renderOnPhone(
    phone,
    <App device={device} firebase={firebase} pushGateway={pushGateway} />,
  );
}

/** Kills the process of `app` and opens the app again on the same phone. */
export async function restartApp({ phone }: RenderedApp) {
  await phone.restartProcess();
  return renderApp(phone);
}
