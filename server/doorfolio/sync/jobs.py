from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.models import AppliedOperation, SyncCheckpoint
from doorfolio.models.base import get_current_time

SYNC_HISTORY_RETENTION = timedelta(days=90)


async def delete_expired_sync_history(session: AsyncSession) -> None:
    """Delete old checkpoints and idempotency keys.

    A device that returns later loses nothing: its cursor causes a reload, and the stored edit
    times and tombstones still keep a replayed operation from undoing a later one.
    """
    cutoff_time = get_current_time() - SYNC_HISTORY_RETENTION
    await session.execute(delete(SyncCheckpoint).where(SyncCheckpoint.created_at < cutoff_time))
    await session.execute(delete(AppliedOperation).where(AppliedOperation.created_at < cutoff_time))
