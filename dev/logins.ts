// The accounts that the seed creates in the Auth emulator.

export interface Login {
  displayName: string;
  email: string;
  password: string;
}

export const DEV_PASSWORD = 'gatelight-dev';

function createLogin(mailbox: string, displayName: string): Login {
  return { displayName, email: `${mailbox}@gatelight.test`, password: DEV_PASSWORD };
}

export const DEV_LOGINS = {
  admin: createLogin('admin', 'Irene Castillo'),
  guard: createLogin('guard', 'Daniel Ortega'),
  noSite: createLogin('no-site', 'Noah Petrov'),
  resident: createLogin('resident', 'Helen Brooks'),
  secondGuard: createLogin('guard2', 'Amara Okafor'),
  supervisor: createLogin('supervisor', 'Marta Silva'),
};
