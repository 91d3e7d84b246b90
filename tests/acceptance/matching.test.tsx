import { screen, waitFor, within } from '@testing-library/react-native';
import times from 'lodash/times';

import { buildLead, buildProperty } from '../support/builders';
import { fillField, pressButton } from '../support/interactions';
import { getLeadNames, renderLeadDetails } from '../support/leadScreens';
import { openPropertyDetails } from '../support/portfolioScreens';
import { renderApp } from '../support/renderApp';

describe('Lead detail', () => {
  it('shows a matching property with its reason', async () => {
    const properties = [buildProperty({ title: 'Garden flat', salePrice: 500000 })];

    await renderLeadDetails(buildLead({ purchaseBudget: 600000 }), { properties });

    expect(await screen.findByText('Garden flat')).toBeOnTheScreen();
    expect(screen.getByText('Price within budget')).toBeOnTheScreen();
  });

  it('says so when no property matches', async () => {
    const properties = [buildProperty({ salePrice: 700000 })];

    await renderLeadDetails(buildLead({ purchaseBudget: 600000 }), { properties });

    expect(await screen.findByText(/None of your active properties fits/)).toBeOnTheScreen();
  });

  it('asks for preferences when the lead has none', async () => {
    await renderLeadDetails(buildLead(), { properties: [buildProperty()] });

    expect(await screen.findByText(/Add a budget, type, bedrooms/)).toBeOnTheScreen();
  });

  it('says that a price in another currency was not compared', async () => {
    const lead = buildLead({ purchaseBudget: 600000, minBedrooms: 1 });

    await renderLeadDetails(lead, { properties: [buildProperty({ currency: 'USD' })] });

    expect(await screen.findByText('Priced in USD: budget not compared')).toBeOnTheScreen();
  });

  it('matches preferences that were entered offline', async () => {
    const properties = [buildProperty({ address: { neighbourhood: 'Savassi' } })];
    const app = await renderLeadDetails(buildLead(), { properties });
    await app.goOffline();

    await pressButton('Edit preferences');
    await fillField('Neighbourhoods', 'savassi');
    await pressButton('Save');

    expect(await screen.findByText('In Savassi')).toBeOnTheScreen();
  });
});

describe('Property detail', () => {
  async function renderPropertyDetails(leads) {
    const property = buildProperty({ salePrice: 500000 });
    await renderApp({ properties: [property], leads });
    await openPropertyDetails(property);
  }

  it('shows a matching lead with its reason', async () => {
    await renderPropertyDetails([buildLead({ name: 'João', purchaseBudget: 600000 })]);

    const leadCard = await screen.findByRole('button', { name: /João/ });

    expect(within(leadCard).getByText('Price within budget')).toBeOnTheScreen();
  });

  it('shows the leads after the third on request', async () => {
    await renderPropertyDetails(times(5, () => buildLead({ purchaseBudget: 600000 })));

    await pressButton('Show more (2)');

    await waitFor(() => expect(getLeadNames()).toHaveLength(5));
  });
});
