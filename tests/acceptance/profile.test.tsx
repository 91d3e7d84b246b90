import { fireEvent, screen } from '@testing-library/react-native';

import { fetchSyncedAgent, OFFLINE_MESSAGE } from '../support/accountScreens';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openProfileTab() {
  const app = await renderApp();
  await openTab('Profile');
  return app;
}

describe('the mini-site link', () => {
  it('is copied to the clipboard', async () => {
    const { services, account } = await openProfileTab();

    await pressButton('Copy');

    expect(services.clipboard.text).toBe(account.agent.publicUrl);
  });

  it('is passed to the share sheet', async () => {
    const { services, account } = await openProfileTab();

    await pressButton('Share');

    expect(services.sharing.sharedLinks).toMatchObject([{ url: account.agent.publicUrl }]);
  });

  it('opens as a preview, which statistics do not count', async () => {
    const { services, account } = await openProfileTab();

    await fireEvent.press(screen.getByRole('link', { name: 'Your mini-site' }));

    expect(services.linking.openedUrls).toEqual([`${account.agent.publicUrl}?preview=1`]);
  });
});

describe('the profile photo', () => {
  it('is uploaded from the gallery', async () => {
    const app = await openProfileTab();

    await pressButton('Change profile photo');
    await pressButton('Gallery');

    await screen.findByText('Photo updated');
    expect((await fetchSyncedAgent(app)).photoUrl).toMatch(/\.jpg$/);
  });

  it('can be retried after its upload failed offline', async () => {
    const app = await openProfileTab();
    await app.goOffline();
    await pressButton('Change profile photo');
    await pressButton('Camera');
    await screen.findByText(`The photo was not uploaded. ${OFFLINE_MESSAGE}`);

    await app.goOnline();
    await pressButton('Retry');

    expect(await screen.findByText('Photo updated')).toBeOnTheScreen();
  });
});
