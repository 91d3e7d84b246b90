import type { Agent } from '../records';

/** Premium ends at planExpiresAt, which can be before the downgraded agent record is pulled. */
export function getEffectivePlan(agent: Agent, now: Date): Agent['plan'] {
  const isExpired = agent.planExpiresAt !== null && new Date(agent.planExpiresAt) <= now;
  return isExpired ? 'free' : agent.plan;
}
