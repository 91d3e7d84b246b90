export const sync = {
  offlineBanner: 'Offline – changes will sync',
  pending: 'Waiting to sync',
  refused: 'Not synced',
  refusedCount_one: '{{count}} change not synced',
  refusedCount_other: '{{count}} changes not synced',
  errors: {
    offline: "You're offline. Connect to the internet and try again.",
    noResponse: "Doorfolio can't be reached. Check your connection and try again.",
    unexpectedResponse: "Doorfolio isn't available right now. Try again in a moment.",
    unknown: 'Something went wrong. Try again.',
  },
  limits: {
    properties_one: 'Your plan allows {{count}} property.',
    properties_other: 'Your plan allows {{count}} properties.',
    photos_one: 'Your plan allows {{count}} photo per property.',
    photos_other: 'Your plan allows {{count}} photos per property.',
    activation_one:
      'Your plan allows {{count}} property. Delete some or upgrade to activate this one.',
    activation_other:
      'Your plan allows {{count}} properties. Delete some or upgrade to activate this one.',
  },
  recordType: {
    agent: 'Profile',
    property: 'Property',
    lead: 'Lead',
    visit: 'Visit',
    enquiry: 'Enquiry',
    shortlist: 'Shortlist',
  },
  changeKind: {
    create: '{{recordType}} added',
    update: '{{recordType}} edited',
    delete: '{{recordType}} deleted',
  },
  list: {
    help: 'These changes are saved only on this phone.',
    blocked: 'Waiting for a change above',
    emptyTitle: 'Everything is synced',
    emptyMessage: 'All your changes are saved in your account.',
  },
  discardDialog: {
    title: 'Discard this change?',
    create: 'What you added exists only on this phone and will be removed.',
    update: 'What you changed in this edit will be lost.',
    delete: 'The deletion will be undone.',
  },
};
