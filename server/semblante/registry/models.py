"""The copy of the ANVISA registry."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from semblante.database import Model

Source = Literal["devices", "medicines", "prices"]


class RegistryProduct(Model):
    """A registration. It is never deleted, because applications refer to it."""

    __tablename__ = "registry_products"
    __table_args__ = (
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
        Index(
            None,
            "application_type",
            postgresql_where=text("application_type IS NOT NULL"),
            sqlite_where=text("application_type IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    source: Mapped[str]
    registration_number: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]
    brand: Mapped[str]
    brand_rank: Mapped[int]
    holder: Mapped[str]
    category: Mapped[str]
    # Null unless the product is classified as aesthetic.
    application_type: Mapped[str | None]
    valid_until: Mapped[date | None]
    # Whether the latest file has the device, or has the medicine as "Ativo".
    is_listed: Mapped[bool]
    # The words of the name that rank the product. An aesthetic product's generic words are left out.
    search_name: Mapped[str]
    search_text: Mapped[str]


class RegistryGtin(Model):
    """A medicine's GTIN. It has no foreign key, so the price file can be imported before the medicine file."""

    __tablename__ = "registry_gtins"

    gtin: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)


class RegistryImport(Model):
    """The latest import of a source. A download that finds the file unchanged also advances `fetched_at`."""

    __tablename__ = "registry_imports"

    source: Mapped[str] = mapped_column(primary_key=True)
    etag: Mapped[str | None]
    fetched_at: Mapped[datetime]
