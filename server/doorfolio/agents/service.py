from doorfolio.agents.schemas import AgentUpdate
from doorfolio.agents.slugs import reserve_slug
from doorfolio.models import Agent
from doorfolio.phones import parse_phone_field
from doorfolio.sync.operations import Operation
from doorfolio.sync.writes import Changes, assign_changes, save_record


async def update_agent(operation: Operation, body: AgentUpdate) -> Agent:
    return await save_record(operation, operation.agent, body, _apply_changes)


async def _apply_changes(operation: Operation, agent: Agent, changes: Changes) -> None:
    assign_changes(agent, changes)
    if "phone" in changes:
        agent.phone = parse_phone_field(agent.phone, agent.country_code)
    if "slug" in changes:
        await reserve_slug(operation.session, agent.id, agent.slug)
