"""Collects the routes of every feature package."""

from fastapi import APIRouter

from doorfolio.account_deletion.router import router as account_deletion_router
from doorfolio.agents.router import router as agents_router
from doorfolio.auth.router import router as auth_router
from doorfolio.documents.router import router as documents_router
from doorfolio.enquiries.router import router as enquiries_router
from doorfolio.exports.router import router as exports_router
from doorfolio.health.router import router as health_router
from doorfolio.lead_import.router import router as lead_import_router
from doorfolio.leads.router import router as leads_router
from doorfolio.media.router import router as media_router
from doorfolio.photos.router import router as photos_router
from doorfolio.plans.router import router as plans_router
from doorfolio.properties.router import router as properties_router
from doorfolio.public_pages.router import router as public_pages_router
from doorfolio.schemas import ErrorResponse
from doorfolio.shortlists.router import router as shortlists_router
from doorfolio.stats.router import router as stats_router
from doorfolio.sync.router import router as sync_router
from doorfolio.visits.router import router as visits_router

router = APIRouter(
    # The operation id names the function in the app's generated client.
    generate_unique_id_function=lambda route: route.name,
    responses={
        "4XX": {"model": ErrorResponse, "description": "The request was refused."},
        "5XX": {"model": ErrorResponse, "description": "The server failed; a retry may succeed."},
    },
)
# Routes are matched in this order, so the busiest come first.
router.include_router(health_router)
router.include_router(public_pages_router)
router.include_router(media_router)
router.include_router(stats_router)
router.include_router(sync_router)
router.include_router(auth_router)
router.include_router(agents_router)
router.include_router(account_deletion_router)
router.include_router(plans_router)
router.include_router(properties_router)
router.include_router(photos_router)
router.include_router(documents_router)
router.include_router(lead_import_router)
router.include_router(leads_router)
router.include_router(visits_router)
router.include_router(enquiries_router)
router.include_router(shortlists_router)
router.include_router(exports_router)
