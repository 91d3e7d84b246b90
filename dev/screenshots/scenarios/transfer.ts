import type { Scenario, ScenarioContext } from '../scenario';

const LEADS_CSV = [
  'Name,Mobile,E-mail,Source',
  'Nora Whitfield,(512) 555-0161,nora@example.com,Open house',
  'Felix Okafor,,felix@example.com,Referral',
  'Imogen Park,5.12556E+11,,Website',
].join('\n');

async function openSettings({ openTab, pressButton, t }: ScenarioContext): Promise<void> {
  await openTab('Profile');
  await pressButton(t('settings:title'));
}

async function openLeadImport(context: ScenarioContext): Promise<void> {
  await openSettings(context);
  await context.pressButton(context.t('settings:data.importLeads'));
}

async function openDataExport(context: ScenarioContext): Promise<void> {
  await openSettings(context);
  await context.pressButton(context.t('settings:data.export'));
}

async function previewLeadFile(context: ScenarioContext): Promise<void> {
  await openLeadImport(context);
  await context.services.evaluate(
    (fakes, content) => fakes.documentPicker.setDocument('clients.csv', content),
    LEADS_CSV
  );
  await context.pressButton(context.t('transfer:import.chooseFile'));
  await context.page.getByText('clients.csv').waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'lead-import', run: openLeadImport },
  { name: 'lead-import-preview', height: 1300, run: previewLeadFile },
  {
    name: 'lead-import-column',
    async run(context) {
      await previewLeadFile(context);
      await context.pressButton('Source');
    },
  },
  { name: 'data-export', run: openDataExport },
  {
    name: 'data-export-offline',
    async run(context) {
      await openDataExport(context);
      await context.setNetwork('offline');
      await context.pressButton(context.t('transfer:export.submit'));
    },
  },
];
