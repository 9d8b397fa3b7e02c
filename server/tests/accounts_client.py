"""Signs users up and in through the HTTP API."""

from functools import partialmethod

PASSWORD = "correct horse battery"


class Device:
    """A signed-in HTTP client. It is safe to share between threads."""

    def __init__(self, app, session):
        self.app = app
        self.user = session["user"]
        self.access_token = session["accessToken"]
        self.refresh_token = session["refreshToken"]

    def send_request(self, method, path, *, headers=None, **options):
        headers = {**create_bearer_header(self.access_token), **(headers or {})}
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def refresh_tokens(self):
        """Rotate the tokens, as the app does after the access token expires."""
        response = self.post("/auth/refresh", headers=create_bearer_header(self.refresh_token))
        if response.status_code == 200:
            self.access_token, self.refresh_token = response.json["accessToken"], response.json["refreshToken"]
        return response

    def push_changes(self, **changes):
        """Push records by collection name, and return the results."""
        response = self.post("/sync", json={"changes": changes})
        assert response.status_code == 200, response.json
        return response.json["results"]

    def pull_records(self, collection_name, since=""):
        """Return the first page of one collection."""
        response = self.get("/sync", query_string={"since": since})
        assert response.status_code == 200, response.json
        return response.json["changes"][collection_name]


def create_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def request_email(client, mailbox, email):
    assert client.post("/auth/magic", json={"email": email}).status_code == 202
    return mailbox.list_messages(email)[0]


def verify_email(client, mailbox, email):
    code = request_email(client, mailbox, email)["code"]
    return client.post("/auth/magic/verify", json={"email": email, "code": code})


def build_signup(client, mailbox, email, **overrides):
    signup_token = verify_email(client, mailbox, email).json["signupToken"]
    defaults = {"displayName": "Test User", "password": PASSWORD, "role": "patient", "consentVersion": 1}
    return {"signupToken": signup_token, **defaults, **overrides}


def sign_up(app, mailbox, email, **overrides):
    client = app.test_client()
    response = client.post("/auth/signup", json=build_signup(client, mailbox, email, **overrides))
    assert response.status_code == 201, response.json
    return Device(app, response.json)


def sign_in_second_device(device):
    response = device.app.test_client().post("/auth/login", json={"email": device.user["email"], "password": PASSWORD})
    return Device(device.app, response.json)
