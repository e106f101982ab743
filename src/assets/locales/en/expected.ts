export const expected = {
  emptyHint: 'Passes that are valid today appear here.',
  emptyTitle: 'No visitors expected today',
  noMatchHint: 'Check the spelling, or register the visitor without a pass.',
  noMatchTitle: 'No expected visitor matches',
  notDownloadedHint: 'Connect to download them, or register the visitor without a pass.',
  notDownloadedTitle: "The passes aren't on this phone yet",
  offline: 'Offline. Passes updated {{age}}',
  search: 'Name or unit',
  title: 'Expected visitors',
} as const;
