"""Live updates over Socket.IO. Each socket joins the room of its session, so an ended session receives nothing."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError

from semblante.accounts.models import AuthSession
from semblante.accounts.sessions import list_session_ids
from semblante.extensions import db, socketio


def authenticate_socket(auth: Any = None) -> bool:
    """Accept a connection whose `auth` payload is `{token}` with a valid access token."""
    if not isinstance(auth, dict) or not isinstance(auth.get("token"), str):
        return False
    try:
        claims = decode_token(auth["token"])
    except (JWTExtendedException, PyJWTError):
        return False
    if claims["type"] != "access" or db.session.get(AuthSession, UUID(claims["sid"])) is None:
        return False
    join_room(claims["sid"])
    return True


def emit_change_event(user_id: UUID, excluded_session_id: UUID | None = None) -> None:
    """Tell the user's connected devices to fetch their records. Call it after the commit. The event carries no data."""
    emit_event("changed", set(list_session_ids(user_id)) - {excluded_session_id})


def emit_profile_change_event(user_id: UUID) -> None:
    """Tell the user's connected devices to fetch the profile. Call it after the commit."""
    emit_event("account_changed", list_session_ids(user_id))


def emit_session_end_event(session_ids: Collection[UUID]) -> None:
    """Make the devices of the ended `session_ids` fetch the profile, whose error signs them out."""
    emit_event("account_changed", session_ids)
    # Older versions of the app listen only to this event.
    emit_event("changed", session_ids)


def emit_event(event_name: str, session_ids: Collection[UUID]) -> None:
    """Publish once for all of `session_ids`, because each attempt can wait for Redis's timeout."""
    # Without a room, Socket.IO would broadcast to every socket.
    if session_ids:
        socketio.emit(event_name, to=[str(session_id) for session_id in session_ids])
