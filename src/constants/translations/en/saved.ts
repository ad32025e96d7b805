export const saved = {
  emptyTitle: 'No saved calculations yet',
  emptyMessage: 'Save a result to keep it here and compare it later.',
  freeCount: '{{usedCount}} of {{maxCount}} free saves used',
  overFreeLimit: 'Everything you saved stays here.',
  saveMore: 'Keep more with Premium',
  unreadableTitle_one: '{{count}} calculation could not be read',
  unreadableTitle_other: '{{count}} calculations could not be read',
  unreadableMessage: 'Nothing was deleted, and everything else is safe. An app update may help.',
  deleteTitle: 'Delete this calculation?',
  deleteMessage: '“{{label}}” will be deleted from this phone. This cannot be undone.',
  deleted: 'Calculation deleted',
} as const;
