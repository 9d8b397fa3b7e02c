"""Resolves a request's bearer token to its session, and checks the user's role."""

from collections.abc import Callable
from functools import wraps
from typing import Any, ParamSpec, TypeVar
from uuid import UUID

import flask_jwt_extended
from flask import Response, current_app
from jwt import Key

from semblante.accounts.models import AuthSession, User
from semblante.accounts.sessions import AccountDeletedError, InvalidTokenError, is_account_deleted
from semblante.errors import ApiError, create_error_response
from semblante.extensions import db, jwt

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def require_role(*roles: str) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Decorate a route so that it needs the access token of a user who has one of `roles`."""

    def decorate_route(route: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(route)
        def call_route(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            flask_jwt_extended.verify_jwt_in_request()
            if get_current_user().role not in roles:
                raise ApiError(403, "wrong_role", f"The route requires the role {' or '.join(roles)}.")
            return route(*args, **kwargs)

        return call_route

    return decorate_route


def get_current_session() -> AuthSession:
    auth_session: AuthSession = flask_jwt_extended.get_current_user()
    return auth_session


def get_current_user() -> User:
    return get_current_session().user


@jwt.encode_key_loader
@jwt.decode_key_loader
def load_signing_key(*token_details: Any) -> Key:
    """Wrap SECRET_KEY, because PyJWT deprecates the plain string that Flask-JWT-Extended passes by default."""
    return Key.load(current_app.config["SECRET_KEY"], "HS256")


@jwt.user_lookup_loader
def load_session(header: dict[str, Any], claims: dict[str, Any]) -> AuthSession | None:
    auth_session = db.session.get(AuthSession, UUID(claims["sid"]))
    if auth_session is None or auth_session.user.deletion_requested_at is not None:
        return None
    return auth_session


@jwt.expired_token_loader
@jwt.user_lookup_error_loader
def reject_ended_session(header: dict[str, Any], claims: dict[str, Any]) -> Response:
    is_deleted = is_account_deleted(UUID(claims["sub"]))
    return create_error_response(AccountDeletedError() if is_deleted else InvalidTokenError())


@jwt.invalid_token_loader
@jwt.unauthorized_loader
def reject_invalid_token(reason: str) -> Response:
    return create_error_response(InvalidTokenError())
