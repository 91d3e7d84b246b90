from fastapi import APIRouter, Response

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import AppResources
from doorfolio.documents import service
from doorfolio.downloads import build_download_headers, describe_download
from doorfolio.sync.dependencies import RecordId

PDF_MEDIA_TYPE = "application/pdf"

router = APIRouter(tags=["documents"], responses=describe_download(PDF_MEDIA_TYPE))


@router.get("/properties/{id}/flyer", response_class=Response)
async def download_flyer(
    property_id: RecordId, agent: CurrentAgent, resources: AppResources
) -> Response:
    """Return a one-page A4 flyer. A draft has none."""
    content = await service.create_flyer(resources, agent, property_id)
    return Response(content, media_type=PDF_MEDIA_TYPE, headers=build_download_headers("flyer.pdf"))


@router.get("/properties/{id}/owner-report", response_class=Response)
async def download_owner_report(
    property_id: RecordId, agent: CurrentAgent, resources: AppResources
) -> Response:
    """Return a one-page A4 report of the last 30 days, with no personal data of any lead."""
    content = await service.create_owner_report(resources, agent, property_id)
    return Response(
        content, media_type=PDF_MEDIA_TYPE, headers=build_download_headers("owner-report.pdf")
    )
