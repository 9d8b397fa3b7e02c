"""Live updates over Socket.IO. Each socket joins the room of its session, so an ended session receives nothing."""

from collections.abc import Iterable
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
    for session_id in list_session_ids(user_id):
        if session_id != excluded_session_id:
            socketio.emit("changed", to=str(session_id))


def emit_account_change_event(session_ids: Iterable[UUID]) -> None:
    """Tell the devices of `session_ids` to fetch the profile. That request also reveals an ended session."""
    for session_id in session_ids:
        socketio.emit("account_changed", to=str(session_id))
        # Older versions of the app listen only to this event.
        socketio.emit("changed", to=str(session_id))
