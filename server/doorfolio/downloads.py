"""HTTP details of the routes that return a private file."""

from http import HTTPStatus


def describe_download(media_type: str) -> dict[int | str, dict[str, object]]:
    """Return the OpenAPI `responses` of a route that answers with a file.

    A response class with this media type would also apply it to the JSON error responses.
    """
    schema = {"type": "string", "format": "binary"}
    return {HTTPStatus.OK: {"content": {media_type: {"schema": schema}}}}


def build_download_headers(file_name: str) -> dict[str, str]:
    """`file_name` is not escaped, so it must not come from user input."""
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}
