"""`python -m dev.openapi` writes server/openapi.json, the source of the app's API client."""

import json
from pathlib import Path

from doorfolio.main import create_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8", newline="\n")
