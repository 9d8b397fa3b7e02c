"""Runs Alembic on the Flask application's database."""

from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from semblante.database import UtcDateTime
from semblante.extensions import db


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render UtcDateTime as its database type, so that migrations import no application code."""
    return "sa.DateTime(timezone=True)" if kind == "type" and isinstance(item, UtcDateTime) else False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
