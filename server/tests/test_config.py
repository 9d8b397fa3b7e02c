import pytest

from semblante.config import ConfigurationError, load_config, parse_smtp_url

ENVIRONMENT = {
    "SECRET_KEY": "k" * 32,
    "DATABASE_URL": "postgresql://db.example.com/semblante",
    "REDIS_URL": "redis://redis.example.com",
    "SMTP_URL": "smtps://mail.example.com",
    "MAIL_SENDER": "no-reply@example.com",
    "PUBLIC_URL": "https://api.example.com",
    "CONTROLLER_NAME": "Example Ltd.",
    "CONTROLLER_CONTACT": "privacy@example.com",
}


def test_names_every_missing_variable():
    with pytest.raises(ConfigurationError, match="SECRET_KEY, REDIS_URL"):
        load_config({**ENVIRONMENT, "SECRET_KEY": "", "REDIS_URL": ""})


def test_refuses_a_short_secret_key():
    with pytest.raises(ConfigurationError, match="at least 32"):
        load_config({**ENVIRONMENT, "SECRET_KEY": "short"})


def test_refuses_a_proxy_count_that_is_not_a_number():
    with pytest.raises(ConfigurationError, match="TRUSTED_PROXY_COUNT"):
        load_config({**ENVIRONMENT, "TRUSTED_PROXY_COUNT": "one"})


def test_accepts_a_plain_postgresql_url():
    assert load_config(ENVIRONMENT)["SQLALCHEMY_DATABASE_URI"].drivername == "postgresql+psycopg"


def test_decodes_smtp_credentials():
    settings = parse_smtp_url("smtp+starttls://user%40example.com:p%2Fw@mail.example.com")

    assert (settings["MAIL_USERNAME"], settings["MAIL_PASSWORD"]) == ("user@example.com", "p/w")


def test_refuses_an_unknown_smtp_scheme():
    with pytest.raises(ConfigurationError, match="SMTP_URL"):
        parse_smtp_url("https://mail.example.com")
