import { screen } from '@testing-library/react-native';

import { buildProperty } from '../support/builders';
import { isPullRequest, startServerProxy } from '../support/faultServers';
import { openTab, pressButton } from '../support/interactions';
import { expectPropertyTitles } from '../support/portfolioScreens';
import { renderApp } from '../support/renderApp';

async function renderFailedFirstSync(seed = {}) {
  const proxy = await startServerProxy();
  proxy.switches = { reply: { status: 503 }, matches: isPullRequest };
  await renderApp({ ...seed, services: { apiBaseUrl: proxy.url } });
  return proxy;
}

it.each(['Home', 'Explore', 'Calendar', 'Leads'])(
  'shows a failed first sync on %s',
  async (tab) => {
    await renderFailedFirstSync();

    await openTab(tab);

    expect(await screen.findByText(/Doorfolio isn't available right now/)).toBeOnTheScreen();
  }
);

it('loads the properties on Retry', async () => {
  const proxy = await renderFailedFirstSync({ properties: [buildProperty({ title: 'Loft' })] });
  proxy.switches = {};

  await pressButton('Retry');

  await expectPropertyTitles(['Loft']);
});
