"""Builds the Flask configuration from environment variables."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from urllib.parse import unquote, urlsplit

from sqlalchemy import make_url

REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "DATABASE_URL",
    "REDIS_URL",
    "SMTP_URL",
    "MAIL_SENDER",
    "PUBLIC_URL",
    "CONTROLLER_NAME",
    "CONTROLLER_CONTACT",
)
MIN_SECRET_KEY_LENGTH = 32
MAX_JSON_BODY_BYTES = 5 * 1024 * 1024
DEFAULT_SMTP_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the Flask configuration, or raise ConfigurationError with every variable that `environment` lacks."""
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")

    proxy_count = environment.get("TRUSTED_PROXY_COUNT", "1")
    if not proxy_count.isdecimal():
        raise ConfigurationError(f"TRUSTED_PROXY_COUNT must be a whole number, but is {proxy_count!r}")

    redis_url = environment["REDIS_URL"]
    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "PUBLIC_URL": environment["PUBLIC_URL"].rstrip("/"),
        "CONTROLLER_NAME": environment["CONTROLLER_NAME"],
        "CONTROLLER_CONTACT": environment["CONTROLLER_CONTACT"],
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "TRUSTED_PROXY_COUNT": int(proxy_count),
        "COMPRESS_ALGORITHM": "gzip",
        "COMPRESS_LEVEL": 3,
        "COMPRESS_STREAMS": False,
        "SQLALCHEMY_DATABASE_URI": make_url(environment["DATABASE_URL"]).set(drivername="postgresql+psycopg"),
        "SQLALCHEMY_ENGINE_OPTIONS": {"pool_pre_ping": True, "hide_parameters": True},
        "PASSWORD_HASH_METHOD": "scrypt",
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        "JWT_REFRESH_TOKEN_EXPIRES": timedelta(days=90),
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STRATEGY": "moving-window",
        "SIGN_IN_LIMIT_PER_ACCOUNT": "10 per 15 minutes",
        "SIGN_IN_LIMIT_PER_ADDRESS": "60 per 15 minutes",
        "EMAIL_LIMIT_PER_ACCOUNT": "5 per hour",
        "EMAIL_LIMIT_PER_ADDRESS": "30 per hour",
        "EXPORT_LIMIT_PER_ACCOUNT": "30 per hour",
        "ARCHIVE_LIMIT_PER_ACCOUNT": "5 per hour",
        "PHOTO_UPLOAD_LIMIT_PER_ACCOUNT": "200 per hour",
        "SOCKETIO": {"async_mode": "gevent", "message_queue": redis_url, "channel": "semblante"},
        "CELERY": {
            "broker_url": redis_url,
            "task_ignore_result": True,
            "task_acks_late": True,
            "worker_hijack_root_logger": False,
            "broker_connection_max_retries": None,
        },
        "ANVISA_URL": (environment.get("ANVISA_URL") or "https://dados.anvisa.gov.br/dados").rstrip("/"),
        "ANVISA_CA_BUNDLE": environment.get("ANVISA_CA_BUNDLE"),
        "MAIL_DEFAULT_SENDER": environment["MAIL_SENDER"],
        **parse_smtp_url(environment["SMTP_URL"]),
    }


def parse_smtp_url(smtp_url: str) -> dict[str, Any]:
    """Translate `scheme://user:password@host:port` into Flask-Mail settings."""
    url = urlsplit(smtp_url)
    if url.scheme not in DEFAULT_SMTP_PORTS or not url.hostname:
        raise ConfigurationError(f"SMTP_URL must have a host and one of the schemes {', '.join(DEFAULT_SMTP_PORTS)}")
    return {
        "MAIL_SERVER": url.hostname,
        "MAIL_PORT": url.port or DEFAULT_SMTP_PORTS[url.scheme],
        "MAIL_USE_TLS": url.scheme == "smtp+starttls",
        "MAIL_USE_SSL": url.scheme == "smtps",
        "MAIL_USERNAME": unquote(url.username or ""),
        "MAIL_PASSWORD": unquote(url.password or ""),
    }
