import { screen } from '@testing-library/react-native';

import { openProfileMenuItem } from '../support/accountScreens';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const renderError = new Error('getAppVersion failed');

/** Settings calls getAppVersion while it renders. */
async function openCrashingScreen() {
  const getAppVersion = () => {
    throw renderError;
  };
  const app = await renderApp({ services: { getAppVersion } });
  await openProfileMenuItem('Settings');
  return app;
}

describe('a screen that throws while rendering', () => {
  let consoleErrorSpy;

  // React logs every error that a boundary catches.
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => {
    consoleErrorSpy.mockRestore();
  });

  it('is reported to the crash reporter', async () => {
    const app = await openCrashingScreen();

    expect(app.services.crashReporter.reportedErrors).toEqual([renderError]);
  });

  it('returns to Home after Retry', async () => {
    await openCrashingScreen();

    await pressButton('Retry');

    expect(await screen.findByTestId('tab-Home')).toBeSelected();
  });
});
