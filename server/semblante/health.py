"""The route that load balancers and the app's reachability check call."""

from marshmallow import fields
from sqlalchemy import select

from semblante.blueprint import Blueprint
from semblante.extensions import db
from semblante.schemas import Schema

blueprint = Blueprint("health", __name__)


class HealthSchema(Schema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when the database answers."""
    db.session.execute(select(1))
    return {"status": "ok"}
