"""Schemathesis sends valid and invalid requests, the same ones on every run, to each route."""

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode, checks

from doorfolio.main import create_api
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.records import create_record_of_each_type
from tests.support.route_table import list_routes, select_path_parameters

RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
GENERATION_SETTINGS = hypothesis.settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(create_api().openapi())


@pytest.mark.parametrize("route", list(list_routes()), ids=str)
def test_responses_conform_to_the_schema(route, schema, live_server_url, agent_client, database):
    record_ids = create_record_of_each_type(agent_client, database)
    operation = schema[route.path][route.method]

    @GENERATION_SETTINGS
    @hypothesis.given(strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    def check_response(case):
        # A generated id would only ever get a 404.
        case.path_parameters.update(select_path_parameters(route.path, record_ids))
        case.call_and_validate(
            base_url=live_server_url,
            headers=agent_client.auth_headers,
            checks=RESPONSE_CHECKS,
            timeout=TIMEOUT_SECONDS,
        )

    check_response()
