"""The `flask sync` commands."""

from uuid import uuid4

import click
from flask.cli import AppGroup
from sqlalchemy import update

from semblante.extensions import db
from semblante.sync.models import DatabaseEpoch

commands = AppGroup("sync", help="Operate the sync protocol.")


@commands.command("rotate-epoch")
def rotate_epoch() -> None:
    """Invalidate every cursor, so that devices send back their records. Run it after restoring a backup."""
    db.session.execute(update(DatabaseEpoch).values(id=uuid4()))
    db.session.commit()
    click.echo("The epoch has changed.")
