"""Sync routes. They return a finished response, because marshmallow would double the time of a large page."""

from typing import Any

from flask import Response, jsonify

from semblante.accounts.authorization import get_current_session, get_current_user, require_role
from semblante.blueprint import Blueprint
from semblante.sync import schemas
from semblante.sync.pull import pull_changes
from semblante.sync.push import push_changes

blueprint = Blueprint("sync", __name__)


@blueprint.get("/sync")
@require_role("patient")
@blueprint.arguments(schemas.PullQuerySchema, location="query")
@blueprint.response(200, schemas.PullSchema)
def pull_page(query: dict[str, str]) -> Response:
    """Return the page of changes after the cursor `since`. Answer 409 `epoch_changed` after a restore."""
    return jsonify(pull_changes(get_current_user(), query["since"]))


@blueprint.post("/sync")
@require_role("patient")
@blueprint.arguments(schemas.PushRequestSchema)
@blueprint.response(200, schemas.PushSchema)
def push_page(body: dict[str, Any]) -> Response:
    """Apply a device's changes, and answer for each one."""
    return jsonify(results=push_changes(get_current_user().id, body["changes"], get_current_session().id))
