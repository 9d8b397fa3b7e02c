"""Deletion requests. A request blocks the account at once, and `erasure` removes its data later."""

from datetime import datetime, timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, update

from semblante.accounts import challenges
from semblante.accounts.emails import enqueue_email
from semblante.accounts.events import emit_session_end_event
from semblante.accounts.models import AuthSession, User, hash_user_id
from semblante.accounts.service import find_user_by_email
from semblante.database import get_current_time
from semblante.extensions import db
from semblante.privacy.controller import get_controller
from semblante.privacy.models import ExportArchive

# Leaves time for failed runs, and for backups to expire, within the promised 15 days.
ERASURE_DELAY = timedelta(days=7)
# Differs from the salts of sign-in and sign-up, so that none of their tokens can delete an account.
DELETION_SALT = "account-deletion"


def request_deletion(user_id: UUID) -> None:
    """Block the account and confirm that by email. A repeated request does nothing."""
    requested_at = get_current_time()
    user, session_ids = block_account(user_id, requested_at)
    if user is None:
        return
    # `restore.read_deletion_log` parses this line. It is a warning so that a log filter does not drop it.
    current_app.logger.warning(
        "account_deletion user_id_hash=%s requested_at=%d", hash_user_id(user_id), requested_at.timestamp()
    )
    enqueue_email(user.email, user.locale, "deletion_requested", role=user.role, **get_controller())
    # Each connected device then calls the API, receives `account_deleted` and erases its local data.
    emit_session_end_event(session_ids)


def block_account(user_id: UUID, requested_at: datetime) -> tuple[User | None, list[UUID]]:
    """Record the request, end every session, and commit.

    Return the user and the ids of the ended sessions. The user is None when the account is already blocked or erased.
    """
    user = db.session.scalar(
        update(User)
        .where(User.id == user_id, User.deletion_requested_at.is_(None))
        .values(deletion_requested_at=requested_at)
        .returning(User)
    )
    end_sessions = delete(AuthSession).where(AuthSession.user_id == user_id).returning(AuthSession.id)
    session_ids = list(db.session.scalars(end_sessions))
    db.session.execute(delete(ExportArchive).where(ExportArchive.user_id == user_id))
    db.session.commit()
    return user, session_ids


def send_deletion_link(email: str, locale: str) -> None:
    """Send one email whether or not `email` has an account, so that only its owner learns which."""
    user = find_user_by_email(email)
    if user is None:
        enqueue_email(email, locale, "deletion_no_account")
        return
    token = challenges.sign_value(str(user.id), DELETION_SALT)
    link = f"{current_app.config['PUBLIC_URL']}/account-deletion/{locale}/confirm?token={token}"
    enqueue_email(email, locale, "deletion_link", link=link)


def read_deletion_token(token: str) -> UUID:
    """Return the user id in `token`, or raise InvalidChallengeError."""
    return UUID(challenges.read_signed_value(token, DELETION_SALT))
