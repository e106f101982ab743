export const alerts = {
  actions: { acknowledge: 'Acknowledge', resolve: 'Resolve' },
  confirmResolve: {
    confirm: 'Resolve alert',
    message: 'Nobody has answered {{name}} yet. Resolving ends the alert on every phone.',
    title: 'Resolve an unanswered alert?',
  },
  empty: {
    hint: 'Panic alerts and high-severity incidents show up here.',
    title: 'No active alerts',
  },
  messages: {
    acknowledged: 'Alert acknowledged',
    alreadyAcknowledged: 'Already acknowledged by {{name}}',
    alreadyResolved: 'This alert is already resolved',
    failed: "The change wasn't confirmed",
    failedHint: 'Check your connection and try again.',
    resolved: 'Alert resolved',
  },
  outdated: {
    failed: {
      hint: "The server isn't sending updates, so there may be newer alerts.",
      title: "Can't check for alerts",
    },
    offline: {
      hint: 'There may be newer alerts. Answering one needs a connection.',
      title: "You're offline",
    },
  },
  panic: {
    acknowledgedBy: 'Acknowledged by {{name}} · {{time}}',
    noLocation: 'No location',
    readOnly: 'Only a supervisor can answer this alert.',
    states: { acknowledged: 'Acknowledged', pending: 'Not sent yet', sent: 'Unanswered' },
  },
  review: {
    entryRecord: 'Entry record',
    entryRecordHint: 'The full details and any photo',
    gone: {
      hint: 'A supervisor has already resolved it.',
      title: 'This alert is no longer open',
    },
    inside: 'Still inside',
    moreProblems: '{{problem}} and {{extraCount}} more',
    needsConnection: 'Resolving an alert needs a connection.',
    note: "Guard's note",
    problems: {
      already_used: 'This pass allows one entry, and it had already been used.',
      approval_unproven: 'The entry was logged as approved, but no approval from the host exists.',
      expired: 'The pass had expired when the visitor entered.',
      host_declined: 'The host declined this visitor, and the guard let them in.',
      invalid_code: "The code doesn't match any pass that was issued.",
      not_yet_valid: "The visitor entered before the pass's start time.",
      photo_missing: 'This entry required a photo, and none was taken.',
      revoked: 'The pass had been revoked when the visitor entered.',
      watchlist_match: "The visitor's name or plate is on the watchlist.",
      wrong_site: 'The pass was issued for a different site.',
    },
    title: 'Entry to review',
    verifiedOffline: "The guard's phone checked this pass offline, against its saved list.",
  },
  sections: { incidents: 'High-severity incidents', panic: 'Panic', review: 'To review' },
  title: 'Alerts',
} as const;
