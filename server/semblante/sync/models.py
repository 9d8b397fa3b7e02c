"""The database epoch."""

from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from semblante.database import Model


class DatabaseEpoch(Model):
    """One row, replaced after a restore from backup so that every cursor becomes invalid."""

    __tablename__ = "database_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
