from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import AppResources
from doorfolio.downloads import build_download_headers, describe_download
from doorfolio.exports.service import stream_export

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["exports"], responses=describe_download(ZIP_MEDIA_TYPE))


@router.get("/export", response_class=StreamingResponse)
async def download_export(
    agent: CurrentAgent,
    resources: AppResources,
    include_photos: Annotated[bool, Query(alias="includePhotos")] = False,
) -> StreamingResponse:
    """Stream a ZIP archive: spreadsheets, every record as JSON, and optionally the photos."""
    chunks = await stream_export(resources, agent, include_photos=include_photos)
    headers = build_download_headers("doorfolio-export.zip")
    return StreamingResponse(chunks, media_type=ZIP_MEDIA_TYPE, headers=headers)
