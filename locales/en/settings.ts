export const settings = {
  title: 'Settings',
  version: 'Doorfolio version {{version}}',
  data: {
    title: 'Your data',
    unsynced: 'Not synced',
    noUnsynced: 'None',
    importLeads: 'Import leads',
    export: 'Export data',
  },
  account: {
    title: 'Account',
    signedInAs: 'Signed in as {{email}}',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your public pages stop showing at once. Your properties, photos, leads and visits are erased within 30 days. This cannot be undone.',
    prompt: 'Type {{word}} to confirm',
    done: 'Your account is being deleted',
  },
};
