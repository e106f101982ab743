export const handover = {
  figures: {
    denialCount: 'Denials',
    entryCount: 'Entries',
    exitCount: 'Exits',
    insideCount: 'Still inside',
    openIncidentCount: 'Open incidents',
    pendingCount: 'Pending items',
  },
  note: {
    label: 'Note for the next guard',
    placeholder: 'Anything they should know or watch for',
    queued: 'Your note is waiting to sync',
    saveFailed: "The note couldn't be saved, so you are still signed in. Try again.",
    sent: 'Your note is ready for the next guard',
  },
  received: {
    acknowledge: 'Got it',
    figures: 'Their shift',
    title: 'Handover from {{name}}',
    written: 'Written {{time}}',
  },
  shiftStart: 'On shift since {{time}} · {{duration}}',
  title: 'End of shift',
} as const;
