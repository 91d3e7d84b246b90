import { getFormatLocale } from '../utils/languages';
import { useAgent } from './useRecords';

/** Returns the locale for money, numbers and dates: the agent's language and country. */
export function useFormatLocale(): string {
  const agent = useAgent();
  return getFormatLocale(agent.locale, agent.countryCode);
}
