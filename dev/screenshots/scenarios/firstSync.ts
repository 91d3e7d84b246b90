import type { TabParamList } from '../../../navigation/routes';
import { prepareDemoAccount, signIn } from '../accounts';
import { API_HANDLERS, SYNC_URL_PATTERN } from '../requestRouting';
import type { NetworkState, Scenario } from '../scenario';

function buildFirstSyncScenario(tab: keyof TabParamList, state: NetworkState): Scenario {
  return {
    name: `first-sync-${tab.toLowerCase()}-${state}`,
    account: 'signedOut',
    async run({ page, openTab }) {
      await page.route(SYNC_URL_PATTERN, API_HANDLERS[state]);
      await signIn(page, await prepareDemoAccount(page.request));
      await openTab(tab);
    },
  };
}

export const scenarios: Scenario[] = [
  buildFirstSyncScenario('Home', 'stalled'),
  buildFirstSyncScenario('Home', 'failing'),
  buildFirstSyncScenario('Explore', 'offline'),
  buildFirstSyncScenario('Calendar', 'failing'),
  buildFirstSyncScenario('Leads', 'stalled'),
];
