import type { Scenarios } from '../types';

export const scenarios: Scenarios = {
  start: {
    async run({ capture, community, page, phone }) {
      await page.getByRole('textbox').first().waitFor();
      await capture('sign-in');
      await phone.signIn(community.logins.guard);
      await page.getByText(community.site.name).first().waitFor();
      await capture('dashboard');
    },
  },
};
