from contextlib import ExitStack, closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.records import create_lead

CONNECTION_COUNT = 200


def test_200_concurrent_connections_are_all_answered(server, agent_client):
    lead = create_lead(agent_client)
    address = urlsplit(server.url).netloc

    with ExitStack() as stack:
        connections = [
            stack.enter_context(closing(HTTPConnection(address, timeout=TIMEOUT_SECONDS)))
            for _ in range(CONNECTION_COUNT)
        ]
        for connection in connections:
            connection.request("GET", f"/leads/{lead['id']}", headers=agent_client.auth_headers)
        status_codes = [connection.getresponse().status for connection in connections]

    assert status_codes == [200] * CONNECTION_COUNT
