"""The public pages that the app stores require: the privacy notice, and account deletion without the app."""

from functools import cache
from pathlib import Path
from typing import Any

import orjson
from flask import Response, make_response, render_template, request
from marshmallow import ValidationError

from semblante.accounts.challenges import InvalidChallengeError
from semblante.accounts.models import LOCALES
from semblante.accounts.rate_limits import limit_address, limit_address_and_account
from semblante.accounts.schemas import EmailAddress
from semblante.blueprint import Blueprint
from semblante.errors import NotFoundError, RateLimitError
from semblante.privacy import deletion
from semblante.privacy.controller import get_controller

TEXTS_DIRECTORY = Path(__file__).parent / "texts"

blueprint = Blueprint("privacy_pages", __name__)


def document_public_page(*error_statuses: int) -> Any:
    """Document a route without authentication that answers 200 and `error_statuses` in HTML."""
    page = {"description": "An HTML page", "content": {"text/html": {"schema": {"type": "string"}}}}
    return blueprint.doc(
        security=[],
        parameters=[{"name": "locale", "in": "path", "schema": {"type": "string", "enum": list(LOCALES)}}],
        responses=dict.fromkeys((200, *error_statuses), page),
    )


@cache
def load_texts(locale: str) -> Any:
    return orjson.loads((TEXTS_DIRECTORY / f"{locale}.json").read_bytes())


def get_page_locale() -> str:
    return str((request.view_args or {})["locale"])


def render_page(template_name: str, status: int = 200, **context: Any) -> Response:
    locale = get_page_locale()
    texts = {name: load_texts(name) for name in LOCALES}
    html = render_template(
        f"privacy/{template_name}.html", locale=locale, all_texts=texts, texts=texts[locale], **context
    )
    return make_response(html, status)


@blueprint.before_request
def check_locale() -> None:
    if get_page_locale() not in LOCALES:
        raise NotFoundError("locale")


@blueprint.errorhandler(RateLimitError)
def show_rate_limit(error: RateLimitError) -> Response:
    response = render_page("message", 429, message_name="rateLimited")
    response.headers.update(error.headers)
    return response


@blueprint.errorhandler(InvalidChallengeError)
def show_invalid_link(error: InvalidChallengeError) -> Response:
    return render_page("deletion_form", 400, error_name="invalidLink")


@blueprint.get("/privacy/<locale>")
@document_public_page()
def show_privacy_notice(locale: str) -> Response:
    """Show the privacy notice."""
    return render_page("notice", controller=get_controller())


@blueprint.get("/account-deletion/<locale>")
@document_public_page()
def show_deletion_form(locale: str) -> Response:
    """Show the form that asks for the account's email."""
    return render_page("deletion_form")


@blueprint.post("/account-deletion/<locale>")
@document_public_page(422, 429)
def submit_deletion_form(locale: str) -> Response:
    """Email a confirmation link to the form field `email`. The page is the same whether or not it has an account."""
    typed_email = request.form.get("email", "")
    try:
        email = EmailAddress().deserialize(typed_email)
    except ValidationError:
        return render_page("deletion_form", 422, error_name="invalidEmail", email=typed_email)
    limit_address_and_account("EMAIL", email)
    deletion.send_deletion_link(email, locale)
    return render_page("message", message_name="emailSent")


@blueprint.get("/account-deletion/<locale>/confirm")
@document_public_page(400)
def show_deletion_confirmation(locale: str) -> Response:
    """Show a button that confirms the query's `token`. The page changes nothing, because mail scanners open links."""
    token = request.args.get("token", "")
    deletion.read_deletion_token(token)
    return render_page("deletion_confirmation", token=token)


@blueprint.post("/account-deletion/<locale>/confirm")
@document_public_page(400, 429)
def confirm_deletion(locale: str) -> Response:
    """Request deletion of the account that the form field `token` identifies."""
    limit_address("SIGN_IN")
    deletion.request_deletion(deletion.read_deletion_token(request.form.get("token", "")))
    return render_page("message", message_name="deletionRequested")
