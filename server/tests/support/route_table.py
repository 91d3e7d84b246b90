"""The API's routes, read from its OpenAPI document."""

from dataclasses import dataclass

from doorfolio.main import create_api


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
