import Bugsnag, { type Client, type Config, type Event } from '@bugsnag/expo';

import type { CrashReporter } from './deviceServices';

const URL_PATTERN = /\b(?:[a-z]+:\/\/|mailto:|tel:)\S+/gi;
const EMAIL_PATTERN = /[^\s@]{1,64}@[^\s@]+/g;
const PHONE_PATTERN = /[+(]?\d[\d ()-]{6,}\d/g;

/** Native errors quote their input: "Unable to open URL: tel:+55…" holds a lead's phone. */
function redactMessage(message: string): string {
  return message
    .replace(URL_PATTERN, '[url]')
    .replace(EMAIL_PATTERN, '[email]')
    .replace(PHONE_PATTERN, '[number]');
}

function removePersonalData(event: Event): void {
  const { manufacturer, model, modelNumber, osName, osVersion, runtimeVersions, time } =
    event.device;
  event.device = { manufacturer, model, modelNumber, osName, osVersion, runtimeVersions, time };
  for (const error of event.errors) {
    error.errorMessage = redactMessage(error.errorMessage);
  }
}

export function createBugsnagConfig(apiKey: string): Config {
  return {
    apiKey,
    // Sessions carry a device id; breadcrumbs carry request URLs and console output.
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: removePersonalData,
  };
}

export function createBugsnagReporter(client: Client): CrashReporter {
  // Without a user id, Bugsnag's device plugin substitutes the device id.
  client.addOnError((event) => event.setUser(client.getUser().id));

  return {
    setAgentId: (agentId) => client.setUser(agentId ?? undefined),
    reportError: (error) =>
      client.notify(error instanceof Error ? error : new Error(String(error))),
  };
}

/** Starts Bugsnag. A build without `apiKey` reports nothing. */
export function startCrashReporter(apiKey: string | null): CrashReporter {
  if (apiKey === null) {
    return { setAgentId: () => undefined, reportError: () => undefined };
  }
  return createBugsnagReporter(Bugsnag.start(createBugsnagConfig(apiKey)));
}
