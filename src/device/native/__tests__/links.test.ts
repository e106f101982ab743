import { Linking } from 'react-native';

import { links } from '../links';

it.each([
  ['+1 (555) 010-0199', 'tel:+15550100199'],
  ['555.0100 ext. 12', 'tel:5550100,12'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await links.callPhone(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('rejects when the phone has no dialer', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no activity found'));

  await expect(links.callPhone('5550100')).rejects.toThrow('no activity found');
});
