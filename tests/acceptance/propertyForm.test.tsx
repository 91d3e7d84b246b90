import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProperty } from '../support/builders';
import { fillField, pressButton, pressDialogButton, selectOption } from '../support/interactions';
import {
  expectServerProperty,
  listServerProperties,
  openPropertyForm,
  renderEditPropertyForm,
  renderNewPropertyForm,
  submitForm,
} from '../support/propertyForm';

describe('a new property', () => {
  it('saves every field', async () => {
    const app = await renderNewPropertyForm();
    await fillField('Title', ' Garden house ');
    await selectOption('House');
    await fillField('Description', 'Quiet street.\nMorning sun.');
    await selectOption('Sale or rent');
    await fillField('Sale price', '150 000');
    await fillField('Rent price', 'R$ 2.500,50');
    await fillField('Area', '72,5');
    await pressButton('Increase Bedrooms');
    await pressButton('Increase Bedrooms');
    await pressButton('Increase Bathrooms');
    await fillField('Street', 'Rua das Flores');
    await fillField('Number', '12B');
    await fillField('Postal code', '30140-000');
    await fillField('Neighbourhood', 'Savassi');
    await fillField('City', 'Belo Horizonte');
    await fillField('State', 'MG');
    await fireEvent(screen.getByLabelText('Show full address'), 'valueChange', true);

    await submitForm('Save as draft');

    await expectServerProperty(app, {
      title: 'Garden house',
      propertyType: 'house',
      description: 'Quiet street.\nMorning sun.',
      transaction: 'both',
      salePrice: 150_000,
      rentPrice: 2500.5,
      currency: 'BRL',
      areaM2: 72.5,
      bedrooms: 2,
      bathrooms: 1,
      parking: 0,
      address: {
        street: 'Rua das Flores',
        number: '12B',
        postalCode: '30140-000',
        neighbourhood: 'Savassi',
        city: 'Belo Horizonte',
        state: 'MG',
      },
      showFullAddress: true,
    });
  });

  it.each([
    ['Sale price', '150,000', 'Shown as $150,000'],
    ['Sale price', '$2,500.50', 'Shown as $2,500.50'],
    ['Area', '72.5', 'Shown as 72.5 m²'],
  ])('shows how it read the %s "%s"', async (label, text, expectedHint) => {
    await renderNewPropertyForm({ agent: { countryCode: 'US', currency: 'USD' } });

    await fillField(label, text);

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
  });

  it('keeps the price 150.000 after the form is reopened and saved', async () => {
    const app = await renderNewPropertyForm();
    await fillField('Title', 'Garden flat');
    await fillField('Sale price', '150.000');
    await submitForm('Save as draft');

    await openPropertyForm('Garden flat');
    await fillField('Title', 'Garden house');
    await submitForm('Save as draft');

    await expectServerProperty(app, { title: 'Garden house', salePrice: 150_000 });
  });

  it('shows an inline error for a malformed price, and saves nothing', async () => {
    const app = await renderNewPropertyForm();
    await fillField('Title', 'Garden flat');
    await fillField('Sale price', '1.2.3');

    await pressButton('Save as draft');

    expect(await screen.findByText('Enter a price such as 150,000.')).toBeOnTheScreen();
    await app.sync();
    expect(await listServerProperties(app)).toEqual([]);
  });

  it('keeps the typed text when the agent goes back and then keeps editing', async () => {
    await renderNewPropertyForm();
    await fillField('Title', 'Garden flat');

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garden flat');
  });

  it('comes back after the system ends the app in the background', async () => {
    const app = await renderNewPropertyForm();
    await fillField('Title', 'Garden flat');

    await act(() => app.services.appActivity.setForeground(false));
    await app.restart();

    expect(await screen.findByDisplayValue('Garden flat')).toBeOnTheScreen();
  });
});

describe('a published property', () => {
  it('sends an offline edit on reconnect', async () => {
    const app = await renderEditPropertyForm(buildProperty());
    await app.goOffline();
    await fillField('Sale price', '480.000');
    await submitForm('Save');

    await app.goOnline();

    await expectServerProperty(app, { salePrice: 480_000, status: 'active' });
  });

  it('keeps a field that another device changed while the form was open', async () => {
    const property = buildProperty();
    const app = await renderEditPropertyForm(property);
    await app.account.api.updateProperty({
      path: { id: property.id },
      body: { address: { street: 'Rua Nova' } },
    });
    await app.sync();

    await fillField('City', 'Recife');
    await submitForm('Save');

    await expectServerProperty(app, { address: { street: 'Rua Nova', city: 'Recife' } });
  });

  it('refuses an edit that makes it unpublishable', async () => {
    await renderEditPropertyForm(buildProperty());
    await pressButton('Remove photo 1');

    await pressButton('Save');

    expect(await screen.findByText('Add at least one photo to publish.')).toBeOnTheScreen();
  });

  it('cannot be saved once another device has deleted it', async () => {
    const property = buildProperty();
    const app = await renderEditPropertyForm(property);

    await app.account.api.deleteProperty({ path: { id: property.id } });
    await app.sync();

    expect(await screen.findByText(/This property was deleted, so/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
  });
});
