"""Rate limits on sign-in attempts and on emails, by account and by client address."""

from typing import Literal

from flask import current_app
from flask_limiter.util import get_remote_address
from limits import parse

from semblante.accounts.challenges import compute_keyed_hash
from semblante.errors import RateLimitError
from semblante.extensions import limiter

Action = Literal["SIGN_IN", "EMAIL"]


def limit_address(action: Action) -> None:
    count_request(f"{action}_LIMIT_PER_ADDRESS", get_remote_address())


def limit_address_and_account(action: Action, email: str) -> None:
    limit_address(action)
    count_request(f"{action}_LIMIT_PER_ACCOUNT", email)


def count_request(setting_name: str, identifier: str) -> None:
    """Count one request of `identifier` against the limit in `setting_name`, and raise when it is exceeded."""
    limit = parse(current_app.config[setting_name])
    # Redis stores a keyed hash, not the email or the address.
    key = compute_keyed_hash(identifier)
    if not limiter.limiter.hit(limit, setting_name, key):
        raise RateLimitError(limiter.limiter.get_window_stats(limit, setting_name, key).reset_time)
