export const plan = {
  title: 'Plan',
  tier: {
    free: 'Free',
    premium: 'Premium',
  },
  tierTitle: {
    free: 'Free plan',
    premium: 'Premium plan',
  },
  currentPlan: 'Your current plan',
  activeUntil: 'Active until {{date}}',
  usage: {
    properties: 'Properties',
    photos: 'Photos per property',
    amount: '{{used}} of {{limit}}',
  },
  benefits: {
    properties: 'Up to {{limit}} properties',
    photos: 'Up to {{limit}} photos per property',
  },
  offerPrice_one: '{{price}} for {{count}} month',
  offerPrice_other: '{{price}} for {{count}} months',
  noOffers: 'Premium is not on sale at the moment.',
  upgrade: 'Upgrade',
  renew: 'Renew',
  manage: 'Manage subscription',
  restore: 'Restore purchase',
  purchase: {
    confirmed: 'Thank you for choosing Premium',
    requested: 'Upgrade requested',
    pending:
      "Your request is pending. We'll send an invoice to {{email}} and update your plan once it is paid.",
  },
  restored: {
    free: 'Up to date: you are on the Free plan',
    premium: 'Up to date: you are on Premium',
  },
  billingMail: {
    subject: 'My Doorfolio subscription',
    noMailApp: 'No e-mail app was found. Write to {{billingEmail}}.',
  },
  terms: 'Contract terms',
  termsTitle: {
    free: 'Free plan terms',
    premium: 'Premium plan terms',
  },
  limitDialog: {
    title: 'Plan limit reached',
    dismiss: 'Not now',
    viewPlan: 'View plan',
  },
};
