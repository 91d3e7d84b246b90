export const auth = {
  fields: {
    name: 'Name',
    email: 'E-mail',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{min}} characters',
    code: 'Recovery code',
  },
  errors: {
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least {{min}} characters.',
    codeIncomplete: 'Enter the {{length}} digits from the e-mail.',
  },
  slug: {
    label: 'Your link',
    invalid: 'Use {{min}} to {{max}} letters, numbers or hyphens, with no spaces or accents.',
    checking: 'Checking…',
    available: 'This link is available.',
    taken: 'This link is already taken.',
    offline: 'Connect to the internet to check this link.',
    failed: "We couldn't check this link just now.",
  },
  signIn: {
    title: 'Welcome',
    subtitle: 'Your properties, leads and visits in one place.',
    forgotPassword: 'Forgot password?',
    submit: 'Sign in',
    signUp: 'Sign up',
  },
  signUp: {
    title: 'Create your account',
    subtitle: 'Get your own mini-site to send to clients.',
    submit: 'Create account',
  },
  recovery: {
    title: 'Forgot password',
    subtitle: "Enter your e-mail and we'll send you a code to set a new password.",
    submit: 'Send code',
    hasCode: 'I already have a code',
    sent: 'If the account exists, a message was sent.',
  },
  reset: {
    title: 'Check your e-mail',
    subtitle: 'Enter the {{length}}-digit code for {{email}} and choose a new password.',
    submit: 'Change password',
    resend: 'Send a new code',
    resent: 'New code requested',
    done: 'Password changed',
  },
  expired: {
    message: 'Your session has ended. Sign in again to carry on.',
    unsynced_one:
      'Your session has ended. Sign in again to sync {{count}} change saved on this phone.',
    unsynced_other:
      'Your session has ended. Sign in again to sync {{count}} changes saved on this phone.',
    signOut: 'Sign out instead',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your data will be removed from this phone. Everything that has synced stays in your account.',
    unsynced_one: '{{count}} change has not synced and will be lost.',
    unsynced_other: '{{count}} changes have not synced and will be lost.',
  },
};
