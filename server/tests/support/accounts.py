from fastapi.testclient import TestClient

EMAIL = "ana@example.com"
PASSWORD = "correct horse battery"
SLUG = "ana-souza"


class AgentClient(TestClient):
    """Sends one agent's token. `agent` is the JSON of that agent when the session began."""

    def __init__(self, client, session):
        self.agent = session["agent"]
        self.auth_headers = {"Authorization": f"Bearer {session['token']}"}
        super().__init__(client.app, base_url=str(client.base_url), headers=self.auth_headers)
        # The application's connections belong to the event loop that client started.
        self.portal = client.portal


def build_sign_up_body(**overrides):
    return {"name": "Ana Souza", "email": EMAIL, "password": PASSWORD, "slug": SLUG} | overrides


def sign_up_agent(client, **overrides):
    """Create an English-speaking agent in Brazil, and return a client signed in as that agent."""
    region = {"countryCode": "BR", "currency": "BRL", "timeZone": "America/Sao_Paulo"}
    response = client.post("/auth/signup", json=build_sign_up_body(**region | overrides))
    assert response.status_code == 201, response.text
    return AgentClient(client, response.json())


def post_sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})
