from urllib.parse import parse_qs, urlsplit

import pytest

from tests.accounts_client import request_email, verify_email

EMAIL = "new@example.com"


def verify_code(client, code):
    return client.post("/auth/magic/verify", json={"email": EMAIL, "code": code})


def verify_link(client, link):
    return client.post("/auth/magic/verify", json={"token": parse_qs(urlsplit(link).query)["token"][0]})


def test_unknown_email_gets_a_signup_token(client, mailbox):
    assert set(verify_email(client, mailbox, EMAIL).json) == {"signupToken", "email"}


def test_known_email_gets_a_session(client, mailbox, patient):
    assert verify_email(client, mailbox, patient.user["email"]).json["user"] == patient.user


def test_response_does_not_reveal_whether_the_account_exists(client, patient):
    known = client.post("/auth/magic", json={"email": patient.user["email"]})
    unknown = client.post("/auth/magic", json={"email": EMAIL})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_email_is_in_the_requested_language(client, mailbox):
    client.post("/auth/magic", json={"email": EMAIL, "locale": "en"})

    assert mailbox.list_messages(EMAIL)[0]["subject"] == "Your Semblante access code"


def test_code_ignores_spaces(client, mailbox):
    code = request_email(client, mailbox, EMAIL)["code"]

    assert verify_code(client, f" {code[:4]} {code[4:]} ").status_code == 200


def test_using_the_code_ends_the_link(client, mailbox):
    message = request_email(client, mailbox, EMAIL)
    verify_code(client, message["code"])

    assert verify_link(client, message["link"]).status_code == 401


def test_link_works_once_after_a_mail_scanner_opened_it(client, mailbox):
    link = request_email(client, mailbox, EMAIL)["link"]
    client.head(link)
    client.get(link)

    assert [verify_link(client, link).status_code for _ in range(2)] == [200, 401]


def test_link_page_escapes_the_token(client):
    page = client.get("/auth/link/en", query_string={"token": '"><script>'}).text

    assert "semblante://auth?token=%22%3E%3Cscript%3E" in page


def test_code_expires_after_15_minutes(client, mailbox, clock):
    code = request_email(client, mailbox, EMAIL)["code"]
    clock.advance_time(15 * 60)

    assert verify_code(client, code).json["code"] == "invalid_email_code"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_codes_end_the_challenge(client, mailbox, failure_count, expected_status):
    code = request_email(client, mailbox, EMAIL)["code"]
    for _ in range(failure_count):
        verify_code(client, "wrong")

    assert verify_code(client, code).status_code == expected_status


def test_sixth_email_in_an_hour_is_rate_limited(client):
    responses = [client.post("/auth/magic", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert int(responses[-1].headers["Retry-After"]) > 0


def test_emails_are_rate_limited_by_address(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "EMAIL_LIMIT_PER_ADDRESS", "1 per hour")
    client.post("/auth/magic", json={"email": "first@example.com"})

    assert client.post("/auth/magic", json={"email": "second@example.com"}).status_code == 429


def test_email_with_a_line_break_is_refused(client):
    assert client.post("/auth/magic", json={"email": "a@example.com\nBcc: b@example.com"}).status_code == 422
