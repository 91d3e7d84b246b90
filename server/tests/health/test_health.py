def test_health_does_not_need_the_database(create_client, unreachable_database_url):
    client = create_client(database_url=unreachable_database_url)

    assert client.get("/health").status_code == 200


def test_server_is_ready_while_the_database_is_reachable(client):
    assert client.get("/ready").status_code == 200
