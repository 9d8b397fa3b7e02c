"""Issues, rotates and revokes the tokens of a signed-in device."""

from dataclasses import dataclass
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, select, update

from semblante.accounts.models import AuthSession, ErasedAccount, User, hash_user_id
from semblante.database import get_current_time
from semblante.errors import ApiError
from semblante.extensions import db


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user: User


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "account_deleted", "The account is deleted or scheduled for deletion.")


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_token", "The token is missing, malformed, expired or revoked.")


def start_session(user: User, *, is_email_verified: bool) -> SessionTokens:
    """Create a session for `user`, whose credentials the caller has verified, and commit."""
    if user.deletion_requested_at is not None:
        raise AccountDeletedError
    auth_session = AuthSession(user=user, email_verified_at=get_current_time() if is_email_verified else None)
    db.session.add(auth_session)
    db.session.commit()
    return issue_tokens(auth_session, generation=1)


def refresh_session(auth_session: AuthSession, generation: int) -> SessionTokens:
    """Exchange the refresh token of `generation` for the next. It stays valid until the next one is used."""
    updated_id = db.session.scalar(
        update(AuthSession)
        .where(AuthSession.id == auth_session.id, AuthSession.used_generation <= generation)
        .values(used_generation=generation, refreshed_at=get_current_time())
        .returning(AuthSession.id)
    )
    if updated_id is None:
        raise InvalidTokenError
    db.session.commit()
    return issue_tokens(auth_session, generation + 1)


def issue_tokens(auth_session: AuthSession, generation: int) -> SessionTokens:
    user = auth_session.user
    claims = {"sid": str(auth_session.id), "role": user.role}
    return SessionTokens(
        access_token=create_access_token(str(user.id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user.id), additional_claims={**claims, "generation": generation}),
        user=user,
    )


def end_session(auth_session: AuthSession) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    db.session.commit()


def list_session_ids(user_id: UUID) -> list[UUID]:
    return list(db.session.scalars(select(AuthSession.id).where(AuthSession.user_id == user_id)))


def is_account_deleted(user_id: UUID) -> bool:
    user = db.session.get(User, user_id)
    if user is not None:
        return user.deletion_requested_at is not None
    return db.session.get(ErasedAccount, hash_user_id(user_id)) is not None
