from typing import Literal

from doorfolio.schemas import ResponseModel


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"
