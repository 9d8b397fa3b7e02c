"""Sign-up, sign-in and changes to an account."""

from typing import Any

from flask import current_app
from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from werkzeug.security import check_password_hash, generate_password_hash

from semblante.accounts import challenges
from semblante.accounts.emails import enqueue_email
from semblante.accounts.events import emit_profile_change_event, emit_session_end_event
from semblante.accounts.models import AuthSession, Clinic, User
from semblante.accounts.sessions import SessionTokens, start_session
from semblante.database import get_current_time
from semblante.errors import ApiError
from semblante.extensions import db


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def send_sign_in_email(email: str, locale: str) -> None:
    """Send the same email whether or not `email` has an account."""
    token, code = challenges.create_challenge(email)
    link = f"{current_app.config['PUBLIC_URL']}/auth/link/{locale}?token={token}"
    enqueue_email(email, locale, "sign_in", code=code, link=link)


def verify_email(token: str | None = None, email: str = "", code: str = "") -> SessionTokens | dict[str, str]:
    """Consume `token`, or `email` and `code`. Return a session, or a sign-up token when no account exists."""
    verified_email = challenges.consume_link_token(token) if token else challenges.consume_code(email, code)
    user = find_user_by_email(verified_email)
    if user is None:
        return {"signup_token": challenges.sign_value(verified_email, challenges.SIGNUP_SALT), "email": verified_email}
    return start_session(user, is_email_verified=True)


def sign_up(
    signup_token: str, password: str | None, clinic: dict[str, str] | None, **user_values: Any
) -> SessionTokens:
    user = User(
        email=challenges.read_signed_value(signup_token, challenges.SIGNUP_SALT),
        password_hash=hash_password(password) if password else None,
        clinic=Clinic(**clinic) if clinic else None,
        **user_values,
    )
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, "account_exists", "The email of signupToken already has an account.") from error
    return start_session(user, is_email_verified=True)


def sign_in(email: str, password: str) -> SessionTokens:
    user = find_user_by_email(email)
    if user is None or user.password_hash is None:
        # Hashing takes as long as verifying, so the response time does not reveal whether the account exists.
        hash_password(password)
    elif check_password_hash(user.password_hash, password):
        return start_session(user, is_email_verified=False)
    raise ApiError(401, "invalid_credentials", "The email or password is wrong.")


def change_password(auth_session: AuthSession, password: str, current_password: str | None) -> None:
    """Set the password and end the user's other sessions."""
    user = auth_session.user
    if current_password is not None and user.password_hash is not None:
        if not check_password_hash(user.password_hash, current_password):
            raise ApiError(403, "wrong_password", "currentPassword is wrong.")
    elif not is_email_recently_verified(auth_session):
        message = "The request needs currentPassword, or an emailed sign-in within the last 15 minutes."
        raise ApiError(403, "verification_required", message)
    user.password_hash = hash_password(password)
    other_sessions = delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != auth_session.id)
    ended_session_ids = db.session.scalars(other_sessions.returning(AuthSession.id)).all()
    db.session.commit()
    emit_session_end_event(ended_session_ids)


def update_profile(user: User, values: dict[str, str]) -> User:
    for name, value in values.items():
        setattr(user, name, value)
    db.session.commit()
    # Each device sets `locale` to its own language after an event, so an event for it would make two devices loop.
    if "display_name" in values:
        emit_profile_change_event(user.id)
    return user


def is_email_recently_verified(auth_session: AuthSession) -> bool:
    verified_at = auth_session.email_verified_at
    return verified_at is not None and get_current_time() - verified_at < challenges.CHALLENGE_LIFETIME


def hash_password(password: str) -> str:
    return generate_password_hash(password, method=current_app.config["PASSWORD_HASH_METHOD"])
