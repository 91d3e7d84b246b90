import type { Scenario, ScenarioContext } from '../scenario';

const FULL_FORM_HEIGHT = 2500;
const UPLOAD_URL_PATTERN = '**/properties/*/photos';

async function openNewForm({ t, pressButton }: ScenarioContext): Promise<void> {
  await pressButton(t('actions.add'));
}

async function fillNewForm(context: ScenarioContext): Promise<void> {
  const { t, pressButton, fillField } = context;
  await openNewForm(context);
  await fillField(t('propertyForm:fields.title'), 'Family house with a garden');
  await fillField(t('propertyForm:fields.salePrice'), '850.000');
  await fillField(t('propertyForm:fields.areaM2'), '172,5');
  await fillField(t('propertyForm:fields.city'), 'Belo Horizonte');
  await pressButton(t('propertyForm:photos.camera'));
  await pressButton(t('propertyForm:photos.gallery'));
}

async function publishNewForm(context: ScenarioContext): Promise<void> {
  await fillNewForm(context);
  await context.pressButton(context.t('propertyForm:publish'));
}

export const scenarios: Scenario[] = [
  { name: 'property-form-new', account: 'empty', run: openNewForm },
  {
    name: 'property-form-edit',
    height: FULL_FORM_HEIGHT,
    async run({ t, openTab, pressButton }) {
      await openTab('Explore');
      await pressButton(/^Family home/);
      await pressButton(t('actions.edit'));
    },
  },
  {
    name: 'property-form-errors',
    account: 'empty',
    height: FULL_FORM_HEIGHT,
    async run(context) {
      await openNewForm(context);
      await context.fillField(context.t('propertyForm:fields.salePrice'), '1.2.3');
      await context.pressButton(context.t('propertyForm:publish'));
    },
  },
  {
    name: 'property-form-photo-options',
    account: 'empty',
    async run(context) {
      await fillNewForm(context);
      await context.pressButton(context.t('propertyForm:photos.name', { position: 2 }));
    },
  },
  {
    name: 'property-form-camera-denied',
    account: 'empty',
    async run(context) {
      await context.services.evaluate((fakes) => {
        fakes.photoPicker.isGranted.camera = false;
      });
      await openNewForm(context);
      await context.pressButton(context.t('propertyForm:photos.camera'));
    },
  },
  {
    name: 'property-form-uploading',
    account: 'empty',
    async run(context) {
      await context.page.route(UPLOAD_URL_PATTERN, () => undefined);
      await publishNewForm(context);
      await context.page
        .getByLabel(context.t('propertyForm:photos.uploading', { position: 1 }))
        .waitFor();
    },
  },
  {
    name: 'property-form-upload-failed',
    account: 'empty',
    async run(context) {
      const { page, t } = context;
      await page.route(UPLOAD_URL_PATTERN, (route) => route.fulfill({ status: 502 }), { times: 1 });
      await publishNewForm(context);
      await page.getByText(t('propertyForm:uploads.incomplete')).waitFor();
    },
  },
  {
    name: 'property-form-offline',
    account: 'empty',
    async run(context) {
      await context.setNetwork('offline');
      await publishNewForm(context);
    },
  },
  {
    name: 'property-form-phone-prompt',
    account: 'empty',
    async run(context) {
      await publishNewForm(context);
      await context.page.getByRole('alertdialog').waitFor();
    },
  },
];
