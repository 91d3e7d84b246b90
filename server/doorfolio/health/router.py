from fastapi import APIRouter

from doorfolio.database import ping_database
from doorfolio.dependencies import AutocommitEngine
from doorfolio.health.schemas import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health() -> HealthResponse:
    """Answer while the process runs, without using the database."""
    return HealthResponse()


@router.get("/ready")
async def check_readiness(engine: AutocommitEngine) -> HealthResponse:
    """Answer 503 while the database is unreachable."""
    await ping_database(engine)
    return HealthResponse()
