import type { t } from 'i18next';
import type { JSHandle, Page } from 'playwright-core';

import type { TabParamList } from '../../navigation/routes';
import type { FakeDeviceServices } from '../fakes/fakeDeviceServices';

/** `failing` answers every API request with a 503; `stalled` never answers. */
export type NetworkState = 'online' | 'offline' | 'failing' | 'stalled';

export interface ScenarioContext {
  page: Page;
  /** Translates into the language of this run, so one scenario serves every language. */
  t: typeof t;
  /** The app's fakes: `services.evaluate((fakes) => fakes.setCurrentTime(null))`. */
  services: JSHandle<FakeDeviceServices>;
  setNetwork: (state: NetworkState) => Promise<void>;
  openTab: (tab: keyof TabParamList) => Promise<void>;
  pressButton: (name: string | RegExp) => Promise<void>;
  fillField: (label: string | RegExp, text: string) => Promise<void>;
}

export interface Scenario {
  /** The start of the screenshot file names. */
  name: string;
  /** Defaults to `demo`, which all scenarios of a run share. The other accounts are new each time. */
  account?: 'demo' | 'empty' | 'longText' | 'signedOut';
  /** A taller viewport, in points, to show the whole of a scrolling screen. */
  height?: number;
  /** Drives the app from its first screen to the state to capture. */
  run?: (context: ScenarioContext) => Promise<void>;
}
