export const session = {
  crash: {
    hint: 'Your entries and drafts are still on this phone. Restart to carry on.',
    restart: 'Restart',
    title: 'Something went wrong',
  },
  failures: {
    account_disabled: {
      message: 'Contact your administrator.',
      title: 'This account is disabled',
    },
    no_connection: {
      message: 'Signing in with a password needs Wi-Fi or mobile data.',
      title: 'No connection',
    },
    no_site: {
      message: 'You can sign in once your account has a site and a staff role.',
      title: 'No site assigned – contact your administrator',
    },
    site_changed: {
      message: 'Choose Change guard, then sign in again.',
      title: 'Your account has moved to another site',
    },
    storage_failed: {
      message: 'Free up some space on the phone and try again.',
      title: "This phone couldn't save your sign-in",
    },
    too_many_attempts: {
      message: 'Wait a few minutes and try again.',
      title: 'Too many attempts',
    },
    wrong_credentials: {
      message: 'Check them and try again. Your administrator can reset your password.',
      title: 'Wrong email or password',
    },
    wrong_password: {
      message: 'Try again. Your administrator can reset it.',
      title: 'Wrong password',
    },
  },
  form: {
    email: 'Email',
    emailInvalid: 'Enter an email like name@example.com.',
    emailPlaceholder: 'you@example.com',
    emailRequired: 'Enter your email.',
    password: 'Password',
    passwordRequired: 'Enter your password.',
    signIn: 'Sign in',
  },
  lock: {
    account_disabled: {
      message: 'Contact your administrator. Once it is enabled again, sign in here.',
      title: 'This account is disabled',
    },
    biometricFailed: "The phone didn't recognize you. Try again or use your password.",
    biometricPrompt: 'Unlock Gatelight',
    biometricUnlock: 'Unlock with biometrics',
    changeGuard: 'Change guard',
    expired: {
      message: 'Sessions last 12 hours. Sign in to continue; nothing was lost.',
      title: 'Your session has ended',
    },
    site_changed: {
      message: 'Your site or role has changed. Sign in again, or choose Change guard.',
      title: 'Your access has changed',
    },
    title: 'Locked',
    unlock: 'Unlock',
    unsynced_one: '{{count}} item waiting to sync',
    unsynced_other: '{{count}} items waiting to sync',
    usePasscode: 'Use passcode',
  },
  notices: {
    clockAhead: "This phone's clock is {{duration}} ahead",
    clockBehind: "This phone's clock is {{duration}} behind",
    clockHint: 'Gatelight corrects for it. Turn on automatic time in the phone settings.',
    enterPassword: 'Enter password',
    expiryHint: 'Renew it so the app stays unlocked.',
    expiryTitle: 'Your session ends at {{time}}',
    passwordHint: 'Your work is saved on this phone and is sent after that.',
    passwordTitle: 'Enter your password to keep syncing',
    renew: 'Renew session',
  },
  renewal: {
    hint: 'Enter the password for {{email}} to stay signed in for 12 more hours.',
    success: 'Session renewed',
    title: 'Confirm your password',
  },
  signIn: {
    footer: 'Your administrator issues your account.',
    subtitle: 'Sign in to start your shift',
  },
  signOut: {
    action: 'Sign out',
    allSyncedMessage: 'Nothing is lost if you sign out now.',
    allSyncedTitle: 'Everything has synced',
    blockedTitle_one: "{{count}} item hasn't synced",
    blockedTitle_other: "{{count}} items haven't synced",
    blockedWarning:
      'Signing out now deletes what is unsynced from this phone for good. Connect and try again to keep it.',
    changeMessage: '{{name}} will be signed out, after anything unsynced has been sent.',
    changeTitle: 'Change guard?',
    eraseFailed: "Some data couldn't be removed from this phone",
    eraseFailedHint: 'It will be removed at the next sign-in.',
    force: 'Delete and sign out',
    stay: 'Stay signed in',
    success: 'Signed out',
  },
  startup: {
    erase: 'Reset Gatelight',
    eraseConfirm: 'Delete everything',
    eraseFailed: "The data couldn't be deleted. Restart the phone and try again.",
    eraseMessage:
      'Entries, exits, incidents, alerts and photos that have not synced are lost for good, and so are drafts. Everything that has synced is safe. You will need a connection to sign in again.',
    eraseTitle: "Delete Gatelight's data?",
    failedHint: 'Nothing has been deleted. Try again, or restart the phone if it keeps happening.',
    failedTitle: "Gatelight couldn't open its saved data",
  },
} as const;
