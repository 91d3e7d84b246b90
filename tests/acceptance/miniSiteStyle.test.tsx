import { screen } from '@testing-library/react-native';
import { toHex } from 'color2k';

import { fetchSyncedAgent, openProfileMenuItem } from '../support/accountScreens';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { visitPublicPage } from '../support/publicPages';
import { renderApp } from '../support/renderApp';

async function openStyleForm() {
  const app = await renderApp();
  await openProfileMenuItem('Mini-site style');
  return app;
}

async function saveStyle() {
  await pressButton('Save');
  await screen.findByText('Style saved');
}

function getSendButtonColor(page) {
  return page
    .getByRole('button', { name: 'Send message' })
    .evaluate((button) => getComputedStyle(button).backgroundColor);
}

describe('Mini-site style', () => {
  it('acceptance check 11: the public profile uses the saved primary colour', async () => {
    const app = await openStyleForm();

    await fillField('Primary colour', '#1E6B52');
    await saveStyle();
    await app.sync();

    const buttonColor = await visitPublicPage(app.account.agent.publicUrl, getSendButtonColor);
    expect(toHex(buttonColor)).toBe('#1e6b52');
  });

  it('previews a swatch before it is saved', async () => {
    await openStyleForm();

    await selectOption('Wine');

    expect(screen.getByTestId('preview-header')).toHaveStyle({ backgroundColor: '#8C1D40' });
  });

  it('warns when white text on the primary colour has a contrast below 3:1', async () => {
    await openStyleForm();

    await fillField('Primary colour', '#969696');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Low contrast/);
  });

  it('does not warn at a contrast just above 3:1', async () => {
    await openStyleForm();

    await fillField('Primary colour', '#949494');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('rejects a colour that is not six hex digits', async () => {
    await openStyleForm();

    await fillField('Accent colour', 'green');
    await pressButton('Save');

    expect(await screen.findByText(/^Enter a colour as #RRGGBB/)).toBeOnTheScreen();
  });

  it('keeps a colour that another device changed while the form was open', async () => {
    const app = await openStyleForm();
    await app.account.api.updateAgent({ body: { theme: { accent: '#F2B84B' } } });
    await app.sync();

    await selectOption('Dark');
    await saveStyle();

    expect((await fetchSyncedAgent(app)).theme).toMatchObject({ accent: '#F2B84B', mode: 'dark' });
  });

  it('sends a style saved offline on reconnect', async () => {
    const app = await openStyleForm();
    await app.goOffline();
    await fillField('Accent colour', 'f2b84b');
    await selectOption('Dark');
    await saveStyle();

    await app.goOnline();

    expect((await fetchSyncedAgent(app)).theme).toMatchObject({ accent: '#F2B84B', mode: 'dark' });
  });
});
