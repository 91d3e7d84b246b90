import type { Scenario, ScenarioContext } from '../scenario';

async function openUpcomingDay({ openTab, page }: ScenarioContext): Promise<void> {
  await openTab('Calendar');
  // A day's accessible name ends with its visit count, and "visit" is the stem in every language.
  await page
    .getByRole('button', { name: /, \d+ visit/ })
    .last()
    .click();
}

async function openNewVisit({ openTab, pressButton, t }: ScenarioContext): Promise<void> {
  await openTab('Calendar');
  await pressButton(t('calendar:newVisit'));
}

export const scenarios: Scenario[] = [
  { name: 'calendar-today', run: ({ openTab }) => openTab('Calendar') },
  { name: 'calendar-day', run: openUpcomingDay },
  { name: 'calendar-empty', account: 'empty', run: ({ openTab }) => openTab('Calendar') },
  {
    name: 'calendar-needs-update',
    async run({ openTab, page, setNetwork, t }) {
      await openTab('Calendar');
      await page.getByRole('radio', { name: t('calendar:needsUpdate.label') }).click();
      await setNetwork('offline');
    },
  },
  { name: 'visit-new', run: openNewVisit },
  {
    name: 'visit-errors',
    account: 'empty',
    height: 1300,
    async run(context) {
      await openNewVisit(context);
      await context.fillField(context.t('calendar:form.duration'), '5');
      await context.pressButton(context.t('common:actions.save'));
    },
  },
  {
    name: 'visit-lead-picker',
    async run(context) {
      await openNewVisit(context);
      await context.pressButton(context.t('calendar:form.lead'));
    },
  },
  {
    name: 'visit-overlap',
    async run(context) {
      await openUpcomingDay(context);
      await context.pressButton(context.t('calendar:newVisit'));
      await context.fillField(context.t('calendar:form.duration'), '480');
    },
  },
  {
    name: 'visit-edit',
    height: 1450,
    async run(context) {
      await openUpcomingDay(context);
      await context.page.getByTestId('visit-card').first().click();
    },
  },
  {
    name: 'reminders-refused',
    async run({ openTab, pressButton, services, t }) {
      await services.evaluate((fakes) => {
        fakes.notifications.permission = 'denied';
      });
      await openTab('Profile');
      await pressButton(t('settings:title'));
    },
  },
];
