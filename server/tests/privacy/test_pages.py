import json
import re
from pathlib import Path

import pytest

from semblante.accounts.models import LOCALES
from semblante.privacy.pages import load_texts
from tests.accounts_client import build_signup, request_email

APP_LOCALES_DIRECTORY = Path(__file__).parents[3] / "js" / "locales"
FORM_PATH = "/account-deletion/en"
CONFIRMATION_PATH = "/account-deletion/en/confirm"


def get_token(message):
    return message["link"].split("token=")[1]


@pytest.fixture
def deletion_email(client, mailbox, patient):
    client.post(FORM_PATH, data={"email": patient.user["email"]})
    return mailbox.list_messages(patient.user["email"])[0]


@pytest.mark.parametrize("locale", LOCALES)
def test_the_notice_names_the_controller(app, client, locale):
    html = client.get(f"/privacy/{locale}").text

    assert app.config["CONTROLLER_NAME"] in html
    assert app.config["CONTROLLER_CONTACT"] in html


@pytest.mark.parametrize("locale", LOCALES)
def test_the_notice_equals_the_one_in_the_app(locale):
    app_texts = json.loads((APP_LOCALES_DIRECTORY / locale / "privacy.json").read_bytes())

    assert load_texts(locale)["notice"] == app_texts["privacy"]["notice"]


def test_the_server_has_the_icon_and_fonts_that_a_page_references(client):
    paths = set(re.findall(r"/static/[\w.-]+", client.get(FORM_PATH).text))

    assert [client.get(path, buffered=True).status_code for path in paths] == [200] * 3


def test_the_app_reads_the_controller_without_a_session(app, client):
    assert client.get("/privacy-controller").json["controllerName"] == app.config["CONTROLLER_NAME"]


@pytest.mark.parametrize("path", ["/privacy/fr", "/account-deletion/fr", "/account-deletion/%00/confirm"])
def test_an_unknown_locale_is_not_found(client, path):
    assert client.get(path).status_code == 404


def test_confirming_the_emailed_link_blocks_the_account(client, patient, deletion_email):
    response = client.post(CONFIRMATION_PATH, data={"token": get_token(deletion_email)})

    assert "Request received" in response.text
    assert patient.get("/me").json["code"] == "account_deleted"


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_opening_the_link_deletes_nothing(client, patient, deletion_email, method):
    response = client.open(CONFIRMATION_PATH, method=method, query_string={"token": get_token(deletion_email)})

    assert response.status_code == 200
    assert patient.get("/me").status_code == 200


def test_the_response_is_the_same_with_and_without_an_account(client, patient):
    known = client.post(FORM_PATH, data={"email": patient.user["email"]})
    unknown = client.post(FORM_PATH, data={"email": "unknown@example.com"})

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


def test_an_email_without_an_account_receives_no_link(client, mailbox):
    client.post(FORM_PATH, data={"email": "unknown@example.com"})

    assert [message["link"] for message in mailbox.list_messages("unknown@example.com")] == [None]


def test_the_email_matches_without_case_or_surrounding_spaces(client, mailbox, patient):
    client.post(FORM_PATH, data={"email": " Patient@Example.com "})

    assert CONFIRMATION_PATH in mailbox.list_messages(patient.user["email"])[0]["link"]


def test_an_invalid_email_is_shown_back_as_text(client):
    response = client.post(FORM_PATH, data={"email": '"><script>'})

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text


def test_no_other_kind_of_token_deletes_an_account(client, mailbox, patient):
    sign_in_token = get_token(request_email(client, mailbox, patient.user["email"]))
    signup_token = build_signup(client, mailbox, "new@example.com")["signupToken"]

    for token in (sign_in_token, signup_token, patient.access_token, patient.refresh_token, ""):
        assert client.post(CONFIRMATION_PATH, data={"token": token}).status_code == 400
    assert patient.get("/me").status_code == 200


def test_a_deletion_token_does_not_sign_in(client, deletion_email):
    assert client.post("/auth/magic/verify", json={"token": get_token(deletion_email)}).status_code == 401


def test_the_link_expires_after_15_minutes(client, clock, deletion_email):
    clock.advance_time(15 * 60 + 2)

    response = client.post(CONFIRMATION_PATH, data={"token": get_token(deletion_email)})

    assert response.status_code == 400
    assert "has expired" in response.text


def test_the_sixth_request_in_an_hour_is_rate_limited(client):
    responses = [client.post(FORM_PATH, data={"email": "unknown@example.com"}) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
    assert "Too many attempts" in responses[-1].text
