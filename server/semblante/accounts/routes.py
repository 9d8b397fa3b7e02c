"""Authentication and profile routes."""

from typing import Any

from flask import Response, make_response, render_template
from flask_jwt_extended import get_jwt, jwt_required

from semblante.accounts import schemas, service, sessions
from semblante.accounts.authorization import get_current_session, get_current_user, require_role
from semblante.accounts.models import LOCALES, ROLES, User
from semblante.accounts.rate_limits import limit_address, limit_address_and_account
from semblante.accounts.sessions import SessionTokens
from semblante.blueprint import Blueprint
from semblante.errors import NotFoundError
from semblante.schemas import AcceptedSchema

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/magic")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.MagicLinkRequestSchema)
@blueprint.response(202, AcceptedSchema)
def request_magic_link(body: dict[str, str]) -> dict[str, str]:
    """Email a single-use link and code."""
    limit_address_and_account("EMAIL", body["email"])
    service.send_sign_in_email(**body)
    return {}


@blueprint.get("/auth/link/<locale>")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.LinkTokenQuerySchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def show_magic_link_page(query: dict[str, str], locale: str) -> Response:
    """Show a button that opens the app. The page does not consume the token, because mail scanners open links."""
    if locale not in LOCALES:
        raise NotFoundError("locale")
    return make_response(render_template(f"{locale}/open_app.html", token=query["token"]))


@blueprint.post("/auth/magic/verify")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.EmailVerificationRequestSchema)
@blueprint.response(200, schemas.EmailVerificationSchema)
def verify_email(body: dict[str, str]) -> SessionTokens | dict[str, str]:
    """Consume the emailed link token or code."""
    limit_address("SIGN_IN")
    return service.verify_email(**body)


@blueprint.post("/auth/signup")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.SignupRequestSchema)
@blueprint.response(201, schemas.SessionSchema)
def sign_up(body: dict[str, Any]) -> SessionTokens:
    """Create the account of a verified email."""
    return service.sign_up(**body)


@blueprint.post("/auth/login")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.LoginRequestSchema)
@blueprint.response(200, schemas.SessionSchema)
def sign_in(body: dict[str, str]) -> SessionTokens:
    """Sign in with a password."""
    limit_address_and_account("SIGN_IN", body["email"])
    return service.sign_in(**body)


@blueprint.post("/auth/refresh")
@jwt_required(refresh=True)
@blueprint.response(200, schemas.SessionSchema)
def refresh_session() -> SessionTokens:
    """Exchange the refresh token, sent as the bearer token, for new tokens."""
    return sessions.refresh_session(get_current_session(), get_jwt()["generation"])


@blueprint.post("/auth/logout")
@jwt_required(refresh=True)
@blueprint.response(204)
def sign_out() -> None:
    """End the session of the refresh token, sent as the bearer token."""
    sessions.end_session(get_current_session())


@blueprint.get("/me")
@require_role(*ROLES)
@blueprint.response(200, schemas.UserSchema)
def get_profile() -> User:
    """Return the signed-in user."""
    return get_current_user()


@blueprint.patch("/me")
@require_role(*ROLES)
@blueprint.arguments(schemas.ProfileRequestSchema)
@blueprint.response(200, schemas.UserSchema)
def update_profile(body: dict[str, str]) -> User:
    """Change the user's name, or the language of the user's emails."""
    return service.update_profile(get_current_user(), body)


@blueprint.put("/me/password")
@require_role(*ROLES)
@blueprint.arguments(schemas.PasswordRequestSchema)
@blueprint.response(204)
def change_password(body: dict[str, Any]) -> None:
    """Set the password and end the other sessions."""
    limit_address_and_account("SIGN_IN", get_current_user().email)
    service.change_password(get_current_session(), **body)
