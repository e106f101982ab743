import { Linking } from 'react-native';

import type { Device } from '../types';

export const links: Device['links'] = {
  async callPhone(phoneNumber) {
    // iOS rejects a `tel:` URL that contains spaces. A comma is a pause before an extension.
    const dialString = phoneNumber.replace(/\s*(ext\.?|x)\s*/i, ',').replace(/[^\d+,]/g, '');
    await Linking.openURL(`tel:${dialString}`);
  },

  openSettings: () => Linking.openSettings(),
};
