import pytest

from tests.accounts_client import PASSWORD, build_signup, sign_up

EMAIL = "new@example.com"


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_sign_up_stores_the_consent(patient):
    assert patient.user["consentVersion"] == 1
    assert patient.user["consentedAt"]


def test_sign_up_without_a_password(app, mailbox):
    assert sign_up(app, mailbox, EMAIL, password=None).user["hasPassword"] is False


def test_clinic_signs_up_with_its_name(clinic):
    assert clinic.user["clinic"]["name"] == "Clínica Aurora"


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"password": "x" * 7}, "password"),
        ({"password": "x" * 129}, "password"),
        ({"displayName": "  "}, "displayName"),
        ({"displayName": "a\0b"}, "displayName"),
        ({"consentVersion": 0}, "consentVersion"),
        ({"role": "clinic"}, "clinic"),
    ],
)
def test_sign_up_names_the_invalid_field(client, mailbox, overrides, field_name):
    response = client.post("/auth/signup", json=build_signup(client, mailbox, EMAIL, **overrides))

    assert list(response.json["fields"]) == [field_name]


def test_sign_up_needs_a_verified_email(client, mailbox):
    body = build_signup(client, mailbox, EMAIL, signupToken="forged")

    assert client.post("/auth/signup", json=body).status_code == 401


def test_signup_token_creates_one_account(client, mailbox):
    body = build_signup(client, mailbox, EMAIL)

    assert [client.post("/auth/signup", json=body).status_code for _ in range(2)] == [201, 409]


def test_sign_in_ignores_case_and_surrounding_spaces(client, patient):
    assert sign_in(client, "  Patient@Example.COM ").json["user"] == patient.user


def test_sign_in_accepts_a_password_with_decomposed_accents(app, client, mailbox):
    sign_up(app, mailbox, EMAIL, password="cora\u00e7\u00e3o forte")

    assert sign_in(client, EMAIL, "corac\u0327a\u0303o forte").status_code == 200


def test_wrong_password_and_unknown_email_look_alike(client, patient):
    wrong_password = sign_in(client, patient.user["email"], "wrong")
    unknown_email = sign_in(client, EMAIL)

    assert (wrong_password.status_code, wrong_password.json) == (401, unknown_email.json)


def test_eleventh_sign_in_attempt_is_rate_limited(client, patient):
    for _ in range(10):
        sign_in(client, patient.user["email"], "wrong")

    assert sign_in(client, patient.user["email"]).status_code == 429


def test_profile_update_cannot_change_the_role(patient):
    user = patient.patch("/me", json={"displayName": "Marina Reis", "role": "clinic"}).json

    assert (user["displayName"], user["role"]) == ("Marina Reis", "patient")
