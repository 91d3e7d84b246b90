from fastapi import APIRouter, Response

from doorfolio.dependencies import AppStorage
from doorfolio.errors import NotFoundError
from doorfolio.media.keys import parse_storage_key

# A key is never reused for other content.
IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"

router = APIRouter(include_in_schema=False)


@router.api_route("/media/{file_key}", methods=["GET", "HEAD"])
async def get_media_file(file_key: str, storage: AppStorage) -> Response:
    if parse_storage_key(file_key) is None:
        raise NotFoundError
    try:
        content = await storage.read_file(file_key)
    except FileNotFoundError as error:
        raise NotFoundError from error
    return Response(
        content,
        media_type="image/webp" if file_key.endswith(".webp") else "image/jpeg",
        headers={"Cache-Control": IMMUTABLE_CACHE_CONTROL, "X-Content-Type-Options": "nosniff"},
    )
