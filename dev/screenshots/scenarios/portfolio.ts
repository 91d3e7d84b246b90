import type { Scenario, ScenarioContext } from '../scenario';

async function openFirstProperty({ page }: ScenarioContext): Promise<void> {
  await page.getByRole('button').getByTestId('property-title').first().click();
}

async function selectOption({ page }: ScenarioContext, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

async function chooseFilters(context: ScenarioContext): Promise<void> {
  await context.pressButton(context.t('portfolio:filters.title'));
  await selectOption(context, context.t('common:transaction.rent'));
  await selectOption(context, '2+');
}

export const scenarios: Scenario[] = [
  { name: 'home' },
  { name: 'home-empty', account: 'empty' },
  { name: 'home-filters', run: chooseFilters },
  {
    name: 'home-filtered',
    async run(context) {
      await chooseFilters(context);
      await context.pressButton(context.t('portfolio:filters.showResults', { count: 2 }));
    },
  },
  {
    name: 'home-sort',
    run: ({ pressButton, t }) => pressButton(new RegExp(t('portfolio:sort.title'))),
  },
  {
    name: 'home-no-results',
    async run({ page, fillField, t }) {
      await fillField(t('portfolio:home.search'), 'castle');
      await page.getByText(t('portfolio:home.noResultsTitle')).waitFor();
    },
  },
  { name: 'explore', run: ({ openTab }) => openTab('Explore') },
  { name: 'explore-empty', account: 'empty', run: ({ openTab }) => openTab('Explore') },
  { name: 'property-details', run: openFirstProperty },
  { name: 'property-details-full', height: 2550, run: openFirstProperty },
  {
    name: 'property-details-offline',
    height: 1300,
    async run(context) {
      await context.setNetwork('offline');
      await openFirstProperty(context);
    },
  },
  {
    name: 'property-details-draft',
    async run(context) {
      await context.openTab('Explore');
      await selectOption(context, context.t('portfolio:explore.statusFilters.draft'));
      await openFirstProperty(context);
    },
  },
  {
    name: 'property-details-deletion',
    async run(context) {
      await openFirstProperty(context);
      await context.pressButton(context.t('portfolio:deletion.action'));
    },
  },
  {
    name: 'property-details-inactive',
    async run(context) {
      await context.openTab('Explore');
      await selectOption(context, context.t('portfolio:explore.statusFilters.inactive'));
      await openFirstProperty(context);
    },
  },
];
