import type { Scenario, ScenarioContext } from '../scenario';

const MENU_LABEL_KEYS = {
  form: 'profile:form.title',
  style: 'profile:style.title',
  plan: 'plan:title',
  settings: 'settings:title',
} as const;

/** Builds a `run` that opens a row of the Profile menu, then continues with `runSteps`. */
function startFromMenu(
  item: keyof typeof MENU_LABEL_KEYS,
  runSteps?: Scenario['run']
): Scenario['run'] {
  return async (context: ScenarioContext) => {
    await context.openTab('Profile');
    await context.pressButton(context.t(MENU_LABEL_KEYS[item]));
    await runSteps?.(context);
  };
}

export const scenarios: Scenario[] = [
  { name: 'profile-tab', run: ({ openTab }) => openTab('Profile') },
  { name: 'profile-new-account', account: 'empty', run: ({ openTab }) => openTab('Profile') },
  {
    name: 'profile-photo-sheet',
    async run({ t, openTab, pressButton }) {
      await openTab('Profile');
      await pressButton(t('profile:photo.change'));
    },
  },
  { name: 'profile-form', height: 1500, run: startFromMenu('form') },
  {
    name: 'profile-currency-picker',
    run: startFromMenu('form', ({ t, pressButton }) => pressButton(t('profile:form.currency'))),
  },
  {
    name: 'profile-slug-warning',
    run: startFromMenu('form', async ({ t, fillField, pressButton }) => {
      await fillField(t('auth:slug.label'), 'another-link');
      await pressButton(t('actions.save'));
    }),
  },
  { name: 'profile-style', run: startFromMenu('style') },
  {
    name: 'profile-style-low-contrast',
    run: startFromMenu('style', ({ t, fillField }) =>
      fillField(t('profile:style.primary'), '#FFE08A')
    ),
  },
  {
    name: 'profile-style-dark-site',
    run: startFromMenu('style', ({ page, t }) =>
      page.getByRole('radio', { name: t('profile:style.dark') }).click()
    ),
  },
  { name: 'plan-demo', run: startFromMenu('plan') },
  { name: 'plan-free', account: 'empty', height: 1500, run: startFromMenu('plan') },
  {
    name: 'plan-purchased',
    account: 'empty',
    run: startFromMenu('plan', async ({ page, t, pressButton }) => {
      await pressButton(t('plan:upgrade'));
      await page.getByText(t('plan:purchase.confirmed')).waitFor();
    }),
  },
  {
    name: 'plan-offline',
    async run({ t, setNetwork, openTab, pressButton }) {
      await setNetwork('offline');
      await openTab('Profile');
      await pressButton(t('plan:title'));
    },
  },
  { name: 'settings-menu', run: startFromMenu('settings') },
  {
    name: 'settings-sign-out',
    run: startFromMenu('settings', ({ t, pressButton }) => pressButton(t('auth:signOut.action'))),
  },
  {
    name: 'settings-delete-account',
    run: startFromMenu('settings', ({ t, pressButton }) =>
      pressButton(t('settings:deletion.action'))
    ),
  },
];
