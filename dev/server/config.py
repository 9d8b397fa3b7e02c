"""Configuration for development and tests."""

from typing import Any

from sqlalchemy import make_url

from semblante.config import load_config

HIGH_RATE_LIMIT = "10000 per minute"


def create_dev_environment(database_url: str, redis_url: str, smtp_port: int, api_port: int) -> dict[str, str]:
    """Return the environment variables of a server whose services are all on loopback."""
    return {
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
        # Development and tests never contact ANVISA.
        "ANVISA_URL": f"http://127.0.0.1:{api_port}/anvisa",
        "MAIL_SENDER": "Semblante <no-reply@semblante.test>",
        "PUBLIC_URL": f"http://127.0.0.1:{api_port}",
        "CONTROLLER_NAME": "Semblante Exemplo Ltda.",
        "CONTROLLER_CONTACT": "privacidade@semblante.test",
    }


def create_dev_config(database_url: str, redis_url: str, smtp_port: int, api_port: int) -> dict[str, Any]:
    """Return a configuration whose Redis keys, queue and channel carry the database's name.

    Servers on different databases can therefore share one Redis.
    """
    config = load_config(create_dev_environment(database_url, redis_url, smtp_port, api_port))
    namespace = make_url(database_url).database
    config["CELERY"]["task_default_queue"] = namespace
    config["SOCKETIO"].update(async_mode="threading", channel=namespace)
    config["RATELIMIT_STORAGE_OPTIONS"] = {"key_prefix": namespace}
    # All development clients share the loopback address.
    config["SIGN_IN_LIMIT_PER_ADDRESS"] = config["EMAIL_LIMIT_PER_ADDRESS"] = HIGH_RATE_LIMIT
    return config


def configure_single_process(config: dict[str, Any]) -> None:
    """Change `config` so that tasks and Socket.IO events need no other process, and passwords hash quickly."""
    config["CELERY"].update(broker_url="memory://", task_always_eager=True, task_eager_propagates=True)
    config["SOCKETIO"]["message_queue"] = None
    config["PASSWORD_HASH_METHOD"] = "pbkdf2:sha256:1"
