from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import AppResources
from doorfolio.downloads import build_download_headers, describe_download
from doorfolio.exports.service import stream_export

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["exports"], responses=describe_download(ZIP_MEDIA_TYPE))


def open_temporary_directory() -> Iterator[Path]:
    """Yield a directory that is removed after the response, also if the client disconnects."""
    with TemporaryDirectory(prefix="doorfolio-export-") as directory:
        yield Path(directory)


@router.get("/export", response_class=StreamingResponse)
async def download_export(
    agent: CurrentAgent,
    resources: AppResources,
    temporary_directory: Annotated[Path, Depends(open_temporary_directory)],
    include_photos: Annotated[bool, Query(alias="includePhotos")] = False,
) -> StreamingResponse:
    """Stream a ZIP archive: spreadsheets, every record as JSON, and optionally the photos."""
    chunks = await stream_export(
        resources, agent, temporary_directory, include_photos=include_photos
    )
    headers = build_download_headers("doorfolio-export.zip")
    return StreamingResponse(chunks, media_type=ZIP_MEDIA_TYPE, headers=headers)
