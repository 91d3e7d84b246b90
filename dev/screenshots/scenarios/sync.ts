import type { ErrorResponse, LeadResponse } from '../../../services/api/generated';
import type { Scenario, ScenarioContext } from '../scenario';

// The forms accept only what the server accepts, so these scenarios supply the refusal.
const REFUSAL: ErrorResponse = {
  code: 'lead_limit',
  message: 'You can have up to 50,000 leads. Delete some to add more.',
  fieldErrors: {},
};

/** Ends on the new lead's details. */
async function addLead(context: ScenarioContext, name: string, phone: string): Promise<void> {
  const { t, openTab, pressButton, fillField } = context;
  await openTab('Leads');
  await pressButton(t('leads:addLead'));
  await fillField(t('leads:fields.name'), name);
  await fillField(t('leads:fields.phone'), phone);
  await pressButton(t('actions.save'));
  await context.page.getByRole('button', { name: t('leads:details.edit') }).waitFor();
}

/** Ends on the Leads tab, with two refused leads and an edit that waits for one of them. */
async function addRefusedLeads(context: ScenarioContext): Promise<void> {
  const { page, t, pressButton } = context;
  await page.route('**/leads', (route) => route.fulfill({ status: 422, json: REFUSAL }));
  await addLead(context, 'Márcia Araújo', '(21) 97777-6666');
  await pressButton(t('actions.back'));
  await addLead(context, 'João Pedro da Conceição Vasconcelos Figueiredo', '(31) 98888-7777');
  await page.getByText(t('leads:followUp.tomorrow')).last().click();
  await pressButton(t('actions.back'));
  // A dismissed toast stays mounted, with aria-hidden.
  await page
    .locator('[aria-hidden=true]', { hasText: t('leads:form.saved') })
    .waitFor({ state: 'attached' });
}

export const scenarios: Scenario[] = [
  { name: 'sync-offline-home', run: ({ setNetwork }) => setNetwork('offline') },
  {
    name: 'sync-offline-lead',
    account: 'empty',
    async run(context) {
      await context.setNetwork('offline');
      await addLead(context, 'Márcia Araújo', '(21) 97777-6666');
    },
  },
  {
    name: 'sync-deleted-elsewhere',
    account: 'empty',
    async run(context) {
      const { page, t, services } = context;
      const [response] = await Promise.all([
        page.waitForResponse('**/leads'),
        addLead(context, 'Márcia Araújo', '(21) 97777-6666'),
      ]);
      const { id }: LeadResponse = await response.json();
      const token = await services.evaluate((fakes) => fakes.tokenStorage.readToken());
      await page.request.delete(`/leads/${id}`, { headers: { Authorization: `Bearer ${token}` } });
      await services.evaluate((fakes) => fakes.appActivity.setForeground(true));
      await page.getByText(t('leads:details.missingTitle')).waitFor();
    },
  },
  { name: 'sync-refused-notice', account: 'empty', run: addRefusedLeads },
  {
    name: 'sync-not-synced',
    account: 'empty',
    async run(context) {
      await addRefusedLeads(context);
      await context.pressButton(context.t('sync:refusedCount', { count: 2 }));
    },
  },
  {
    name: 'sync-all-synced',
    async run({ t, openTab, pressButton }) {
      await openTab('Profile');
      await pressButton(t('settings:title'));
      await pressButton(new RegExp(t('settings:data.unsynced')));
    },
  },
];
