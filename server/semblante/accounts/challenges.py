"""Proves control of an email address with a single-use link or 8-digit code."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeTimedSerializer
from sqlalchemy import ColumnElement, delete, select

from semblante.accounts.models import EmailChallenge
from semblante.database import get_current_time
from semblante.errors import ApiError
from semblante.extensions import db

CHALLENGE_LIFETIME = timedelta(minutes=15)
CODE_LENGTH = 8
MAX_FAILURE_COUNT = 5
LINK_SALT = "magic-link"
SIGNUP_SALT = "signup"


class InvalidChallengeError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_email_code", "The link or code is wrong, expired or already used.")


def create_challenge(email: str) -> tuple[str, str]:
    """Replace the challenge of `email`, commit, and return the new link token and code."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    challenge = EmailChallenge(email=email, code_hash=compute_keyed_hash(code))
    db.session.execute(delete(EmailChallenge).where(EmailChallenge.email == email))
    db.session.add(challenge)
    db.session.commit()
    return sign_value(str(challenge.id), LINK_SALT), code


def consume_link_token(token: str) -> str:
    """Delete the challenge that `token` identifies, commit, and return its email."""
    challenge = lock_challenge(EmailChallenge.id == UUID(read_signed_value(token, LINK_SALT)))
    db.session.delete(challenge)
    db.session.commit()
    return challenge.email


def consume_code(email: str, code: str) -> str:
    """Delete the challenge of `email` when `code` matches, commit, and return the email. Count a wrong code."""
    challenge = lock_challenge(EmailChallenge.email == email)
    if not hmac.compare_digest(challenge.code_hash, compute_keyed_hash(code)):
        challenge.failure_count += 1
        db.session.commit()
        raise InvalidChallengeError
    db.session.delete(challenge)
    db.session.commit()
    return challenge.email


def lock_challenge(condition: ColumnElement[bool]) -> EmailChallenge:
    challenge = db.session.scalar(
        select(EmailChallenge)
        .where(
            condition,
            EmailChallenge.created_at > get_current_time() - CHALLENGE_LIFETIME,
            EmailChallenge.failure_count < MAX_FAILURE_COUNT,
        )
        .order_by(EmailChallenge.created_at.desc())
        .with_for_update()
    )
    if challenge is None:
        raise InvalidChallengeError
    return challenge


def compute_keyed_hash(value: str) -> str:
    return hmac.new(current_app.config["SECRET_KEY"].encode(), value.encode(), "sha256").hexdigest()


def sign_value(value: str, salt: str) -> str:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt).dumps(value)


def read_signed_value(token: str, salt: str) -> str:
    serializer = URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt)
    try:
        return str(serializer.loads(token, max_age=int(CHALLENGE_LIFETIME.total_seconds())))
    except BadData as error:
        raise InvalidChallengeError from error
