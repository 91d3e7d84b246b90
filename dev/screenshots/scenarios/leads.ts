import type { Scenario, ScenarioContext } from '../scenario';

async function openLead({ openTab, pressButton }: ScenarioContext, name: RegExp): Promise<void> {
  await openTab('Leads');
  await pressButton(name);
}

async function openNewLeadForm({ openTab, pressButton, t }: ScenarioContext): Promise<void> {
  await openTab('Leads');
  await pressButton(t('leads:addLead'));
}

async function openShortlistForm(context: ScenarioContext): Promise<void> {
  await openLead(context, /Daniel Okafor/);
  await context.pressButton(context.t('shortlists:create'));
}

export const scenarios: Scenario[] = [
  { name: 'leads-list', run: ({ openTab }) => openTab('Leads') },
  { name: 'leads-empty', account: 'empty', run: ({ openTab }) => openTab('Leads') },
  { name: 'leads-details', height: 3300, run: (context) => openLead(context, /Daniel Okafor/) },
  { name: 'leads-enquiry', height: 2000, run: (context) => openLead(context, /Priya Raman/) },
  { name: 'leads-overdue', run: (context) => openLead(context, /Tom Lindqvist/) },
  {
    name: 'leads-matches',
    async run(context) {
      const { page, t } = context;
      await openLead(context, /Daniel Okafor/);
      await page.getByRole('button', { name: t('leads:deletion.action') }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'leads-delete',
    async run(context) {
      await openLead(context, /Tom Lindqvist/);
      await context.pressButton(context.t('leads:deletion.action'));
    },
  },
  {
    name: 'leads-form',
    height: 2000,
    async run(context) {
      await openLead(context, /Daniel Okafor/);
      await context.pressButton(context.t('leads:details.edit'));
    },
  },
  {
    name: 'leads-form-errors',
    async run(context) {
      const { t, fillField, pressButton } = context;
      await openNewLeadForm(context);
      await fillField(t('leads:fields.phone'), '512 555 0134');
      await fillField(t('leads:fields.email'), 'daniel@example');
      await pressButton(t('actions.save'));
    },
  },
  {
    name: 'leads-property-picker',
    async run(context) {
      await openLead(context, /Daniel Okafor/);
      await context.pressButton(context.t('leads:properties.link'));
    },
  },
  { name: 'leads-shortlist', run: openShortlistForm },
  {
    name: 'leads-shortlist-offline',
    async run(context) {
      await openShortlistForm(context);
      await context.setNetwork('offline');
    },
  },
  {
    name: 'leads-no-results',
    async run({ page, t, openTab, fillField }) {
      await openTab('Leads');
      await fillField(t('leads:list.searchPlaceholder'), 'nobody');
      await page.getByText(t('leads:list.noResultsTitle')).waitFor();
    },
  },
  {
    name: 'leads-form-discard',
    async run(context) {
      await openNewLeadForm(context);
      await context.fillField(context.t('leads:fields.name'), 'Nora');
      await context.pressButton(context.t('actions.back'));
    },
  },
];
