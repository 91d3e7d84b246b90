"""Posts the events that a page's script would post, and reads their counts."""


def post_event(client, property_, event_type="view", source="direct", **fields):
    body = {"propertyId": property_["id"], "type": event_type, "source": source}
    return client.post("/stats/events", json=body | fields)


def fetch_stats(agent_client, property_):
    response = agent_client.get(f"/properties/{property_['id']}/stats")
    assert response.status_code == 200, response.text
    return response.json()


def fetch_totals(agent_client, property_):
    return fetch_stats(agent_client, property_)["totals"]
