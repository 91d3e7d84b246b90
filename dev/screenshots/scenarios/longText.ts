import type { Scenario, ScenarioContext } from '../scenario';

async function openLead({ openTab, pressButton }: ScenarioContext): Promise<void> {
  await openTab('Leads');
  await pressButton(/João Pedro/);
}

const longTextScenarios: Scenario[] = [
  { name: 'long-home', height: 1100 },
  { name: 'long-explore', run: ({ openTab }) => openTab('Explore') },
  { name: 'long-calendar', height: 1100, run: ({ openTab }) => openTab('Calendar') },
  { name: 'long-leads', run: ({ openTab }) => openTab('Leads') },
  { name: 'long-profile', run: ({ openTab }) => openTab('Profile') },
  { name: 'long-property', height: 2800, run: ({ pressButton }) => pressButton(/^Cobertura/) },
  { name: 'long-lead-details', height: 3000, run: openLead },
  {
    name: 'long-shortlist',
    async run(context) {
      await openLead(context);
      await context.pressButton(context.t('shortlists:create'));
    },
  },
  {
    name: 'long-visit',
    async run({ page, openTab }) {
      await openTab('Calendar');
      await page.getByTestId('visit-card').click();
    },
  },
  {
    name: 'plan-limit-dialog',
    run: ({ t, pressButton }) => pressButton(t('portfolio:addProperty')),
  },
];

export const scenarios: Scenario[] = longTextScenarios.map((scenario) => ({
  ...scenario,
  account: 'longText',
}));
