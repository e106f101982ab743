import { createReleasePushGateway } from '../createReleasePushGateway';

test('reports no delivery without a transport', async () => {
  const payload = { alertId: 'alert-1', kind: 'supervisor_alert', visitorName: 'Ana' } as const;

  const delivery = await createReleasePushGateway().send(['user-1'], payload);

  expect(delivery).toEqual({ deliveredUserIds: [] });
});
