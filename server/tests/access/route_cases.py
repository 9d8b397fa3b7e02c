"""What each route answers to its owner and to everybody else. Every route of the application must be listed here."""

from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import uuid4

from tests.accounts_client import PASSWORD
from tests.factories import build_application, build_edit
from tests.photos.factories import encode_image

PUBLIC_ROUTES = {
    "GET /health",
    "GET /static/<path:filename>",
    "POST /auth/magic",
    "GET /auth/link/<locale>",
    "POST /auth/magic/verify",
    "POST /auth/signup",
    "POST /auth/login",
    "GET /privacy-controller",
    "GET /privacy/<locale>",
    "GET /account-deletion/<locale>",
    "POST /account-deletion/<locale>",
    "GET /account-deletion/<locale>/confirm",
    "POST /account-deletion/<locale>/confirm",
}


@dataclass(frozen=True)
class RouteCase:
    """`role` is "patient", "clinic" or "any". The functions receive the `records` fixture.

    `other_status` is the answer to another account of that role. It defaults to `status`, as on a route that acts on
    the caller's own account.
    """

    role: str
    status: int
    other_status: int | None = None
    get_id: Callable = lambda records: ""
    build_body: Callable = lambda records: None
    options: dict = field(default_factory=dict)
    token_name: str = "access_token"


def get_pending_item_id(records):
    return records.pending_item["id"]


def get_photo_id(records):
    return records.photo["id"]


def get_visit_id(records):
    return records.visit_id


ROUTE_CASES = {
    "POST /auth/refresh": RouteCase("any", 200, token_name="refresh_token"),
    "POST /auth/logout": RouteCase("any", 204, token_name="refresh_token"),
    "GET /me": RouteCase("any", 200),
    "PATCH /me": RouteCase("any", 200, build_body=lambda records: {"displayName": "New Name"}),
    "PUT /me/password": RouteCase("any", 204, build_body=lambda records: {"password": PASSWORD}),
    "GET /me/export": RouteCase("any", 200),
    "POST /me/deletion": RouteCase("any", 202),
    "GET /registry": RouteCase("any", 200, options={"query_string": {"q": "toxin"}}),
    "GET /registry/catalog": RouteCase("any", 200),
    "GET /sync": RouteCase("patient", 200),
    "POST /sync": RouteCase(
        "patient",
        200,
        build_body=lambda records: {"changes": {"applications": [build_edit(records.application, batch="B2")]}},
    ),
    "POST /me/export/archive": RouteCase("patient", 202),
    "GET /me/export/archive": RouteCase("patient", 200),
    "GET /me/export/archive/file": RouteCase("patient", 200, 404),
    "PUT /photos/<uuid:photo_id>/image": RouteCase("patient", 200, 404, get_photo_id, options={"data": encode_image()}),
    "GET /photos/<uuid:photo_id>/image": RouteCase("patient", 200, 404, get_photo_id),
    "GET /photos/<uuid:photo_id>/thumbnail": RouteCase("patient", 200, 404, get_photo_id),
    "POST /codes": RouteCase("patient", 201),
    "GET /codes/current": RouteCase("patient", 200, 404),
    "DELETE /codes/current": RouteCase("patient", 204),
    "PATCH /applications/<uuid:application_id>": RouteCase(
        "patient", 200, 404, get_pending_item_id, lambda records: {"status": "confirmed", "expectedVersion": 1}
    ),
    "POST /applications/<uuid:application_id>/replacement": RouteCase(
        "patient",
        200,
        404,
        get_pending_item_id,
        lambda records: {"duplicateId": records.application["id"], "expectedVersion": 1},
    ),
    "PATCH /me/clinics/<uuid:clinic_id>": RouteCase(
        "patient", 200, 404, lambda records: records.clinic_id, lambda records: {"revoked": True}
    ),
    # Any clinic may redeem a valid code, so the case uses an unknown one.
    "POST /clinic/codes/redeem": RouteCase("clinic", 404, build_body=lambda records: {"code": "000000"}),
    "GET /clinic/visits": RouteCase("clinic", 200),
    "GET /clinic/suggestions": RouteCase("clinic", 200),
    "GET /clinic/visits/<uuid:visit_id>": RouteCase("clinic", 200, 404, get_visit_id),
    "PATCH /clinic/visits/<uuid:visit_id>": RouteCase(
        "clinic", 200, 404, get_visit_id, lambda records: {"reference": "1"}
    ),
    "POST /clinic/items": RouteCase(
        "clinic", 201, 404, build_body=lambda records: {"visitId": records.visit_id, "items": [build_application()]}
    ),
    "PUT /clinic/items/<uuid:item_id>": RouteCase(
        "clinic", 200, 404, get_pending_item_id, lambda records: build_application(expectedVersion=1)
    ),
    "DELETE /clinic/items/<uuid:item_id>": RouteCase("clinic", 204, 404, get_pending_item_id),
    "DELETE /clinic/items/<uuid:item_id>/correction": RouteCase(
        "clinic", 204, 404, lambda records: records.corrected_item["id"]
    ),
    "POST /clinic/guidelines": RouteCase(
        "clinic", 201, 404, build_body=lambda records: {"id": str(uuid4()), "visitId": records.visit_id, "body": "Text"}
    ),
}
