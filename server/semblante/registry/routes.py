"""Registry routes. They return a finished response, because marshmallow would take longer than a search."""

from typing import Any

from flask import jsonify, request
from werkzeug import Response

from semblante.accounts.authorization import require_role
from semblante.blueprint import Blueprint
from semblante.registry import schemas, service

blueprint = Blueprint("registry", __name__)


@blueprint.get("/registry")
@require_role("patient", "clinic")
@blueprint.arguments(schemas.RegistryQuerySchema, location="query")
@blueprint.response(200, schemas.RegistryResultsSchema)
def search_registry(query: dict[str, Any]) -> Response:
    """Return up to 50 products by text, registration number or GTIN. Aesthetic products come first."""
    return jsonify(
        products=service.search_products(query["q"], query["gtin"], include_expired=query["include_expired"])
    )


@blueprint.get("/registry/catalog")
@require_role("patient", "clinic")
@blueprint.response(200, schemas.RegistryCatalogSchema)
@blueprint.alt_response(304, description="The catalog still has the ETag in If-None-Match.", success=True)
def get_catalog() -> Response:
    """Return every aesthetic product, for offline search."""
    response = jsonify(service.build_catalog())
    response.add_etag()
    return response.make_conditional(request)
