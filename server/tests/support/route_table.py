"""The API's routes, read from its OpenAPI document."""

import re
from dataclasses import dataclass

from doorfolio.main import create_api

RECORD_SEGMENT_PATTERN = re.compile(r"(?P<collection>[\w-]+)/\{(?P<parameter>id|\w+Id)\}")


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    body_fields: tuple
    is_upload: bool

    def __str__(self):
        return f"{self.method} {self.path}"


def list_routes():
    document = create_api().openapi()
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            content = operation.get("requestBody", {}).get("content", {})
            body_fields = ()
            if "application/json" in content:
                schema_name = content["application/json"]["schema"]["$ref"].split("/")[-1]
                body_fields = tuple(document["components"]["schemas"][schema_name]["properties"])
            yield Route(method.upper(), path, body_fields, "multipart/form-data" in content)


def select_path_parameters(path, ids_by_collection):
    """Map each record id parameter of path to the id for the collection that precedes it."""
    return {
        match["parameter"]: ids_by_collection[match["collection"]]
        for match in RECORD_SEGMENT_PATTERN.finditer(path)
    }
