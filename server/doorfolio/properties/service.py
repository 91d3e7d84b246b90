from functools import partial
from uuid import UUID

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate
from doorfolio.models import Property, PropertyStatus
from doorfolio.models.base import get_current_time
from doorfolio.plans.service import enforce_activation_limit, enforce_property_limit
from doorfolio.properties.deletion import cascade_property_deletion
from doorfolio.properties.publishing import enforce_publishing_rules
from doorfolio.properties.schemas import PropertyCreate, PropertyUpdate
from doorfolio.properties.slugs import generate_property_slug
from doorfolio.storage import MediaStorage
from doorfolio.sync import writes
from doorfolio.sync.operations import Operation


async def create_property(operation: Operation, body: PropertyCreate) -> Property:
    property_ = await writes.find_created_record(operation, Property, body.id)
    if property_ is None:
        await enforce_property_limit(operation.session, operation.agent)
        property_ = await writes.build_record(operation, Property, body.id)
        property_.status = PropertyStatus.DRAFT
        property_.currency = operation.agent.currency
        property_.photos = []
    return await writes.save_record(operation, property_, body, _apply_changes)


async def update_property(
    operation: Operation, property_id: UUID, body: PropertyUpdate
) -> Property:
    property_ = await writes.get_target_record(operation, Property, property_id)
    return await writes.save_record(operation, property_, body, _apply_changes)


async def delete_property(operation: Operation, property_id: UUID, storage: MediaStorage) -> None:
    cascade_deletion = partial(cascade_property_deletion, storage=storage)
    await writes.delete_record(operation, Property, property_id, cascade_deletion)


async def _apply_changes(
    operation: Operation, property_: Property, changes: writes.Changes
) -> None:
    previous_title, previous_status = property_.title, property_.status
    writes.assign_changes(property_, changes)
    if property_.title != previous_title and property_.published_at is None:
        property_.slug = await generate_property_slug(
            operation.session, property_.agent_id, property_.title
        )
    if property_.status != previous_status:
        await _apply_status_change(operation, property_, previous_status)
    if property_.status is PropertyStatus.ACTIVE:
        enforce_publishing_rules(property_)


async def _apply_status_change(
    operation: Operation, property_: Property, previous_status: PropertyStatus
) -> None:
    if property_.status is PropertyStatus.ACTIVE:
        await enforce_activation_limit(operation.session, operation.agent)
        property_.published_at = property_.published_at or get_current_time()
    elif property_.status is PropertyStatus.DRAFT:
        message = translate("A published property can't become a draft. Make it inactive instead.")
        raise InvalidInputError({"status": message})
    elif previous_status is PropertyStatus.DRAFT:
        raise InvalidInputError({"status": translate("Publish this draft first.")})
