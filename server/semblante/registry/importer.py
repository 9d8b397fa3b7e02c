"""Imports ANVISA files into PostgreSQL in one transaction, during which searches read the previous registry."""

from collections.abc import Iterable, Mapping
from pathlib import Path
from typing import Any, NamedTuple

from psycopg import sql
from sqlalchemy import (
    ARRAY,
    Column,
    ColumnElement,
    Executable,
    MetaData,
    Table,
    Text,
    any_,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
    text,
    true,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import distinct_on, insert

from semblante.database import get_current_time
from semblante.extensions import db
from semblante.registry.anvisa_files import GtinRow, read_records
from semblante.registry.csv_reader import Log, ReadReport, RegistryImportError
from semblante.registry.models import RegistryGtin, RegistryImport, RegistryProduct, Source
from semblante.registry.products import ProductRow, build_active_condition

MAX_DROPPED_SHARE = 0.1
IMPORT_LOCK_ID = 0x414E56495341
# Enough for PostgreSQL to sort the largest file in memory.
WORK_MEMORY = "64MB"

PRODUCTS = db.metadata.tables[RegistryProduct.__tablename__]
GTINS = db.metadata.tables[RegistryGtin.__tablename__]


class SourceFile(NamedTuple):
    path: Path
    etag: str | None = None


def import_files(files: Mapping[Source, SourceFile], log: Log, *, is_forced: bool = False) -> None:
    """Import all of `files`, or raise RegistryImportError and change nothing. `is_forced` accepts a large drop."""
    summary_lines = []
    db.session.execute(select(func.pg_advisory_xact_lock(IMPORT_LOCK_ID)))
    db.session.execute(select(func.set_config("work_mem", WORK_MEMORY, true())))
    for source, (path, etag) in files.items():
        report = ReadReport()
        records = read_records(source, path, report, log)
        try:
            if source == "prices":
                staged = stage_records(source, GTINS, GtinRow._fields, records)
                changes = merge_gtins(staged, report.malformed_row_numbers, is_forced)
            else:
                staged = stage_records(source, PRODUCTS, ProductRow._fields, records)
                changes = merge_products(source, staged, report.malformed_row_numbers, is_forced)
        except RegistryImportError as error:
            db.session.rollback()
            raise RegistryImportError(f"{path.name}: {error} Nothing was imported.") from error
        db.session.merge(RegistryImport(source=source, etag=etag, fetched_at=get_current_time()))
        summary_lines.append(f"{source}: {report.row_count} rows, {changes}")
        summary_lines += [f"  skipped {line}" for line in report.list_skipped()]
    # Until autovacuum does the same, searches would scan the index's pending entries with outdated statistics.
    db.session.execute(text("SELECT gin_clean_pending_list('ix_registry_products_search_text')"))
    db.session.execute(text("ANALYZE registry_products, registry_gtins"))
    db.session.commit()
    log("\n".join(summary_lines))


def stage_records(source: Source, table: Table, column_names: Iterable[str], records: Iterable[Any]) -> Table:
    """Copy `records` into a new table that has the `column_names` of `table` and lasts until the commit."""
    columns = [Column(name, table.c[name].type) for name in column_names]
    staged = Table(f"staged_{source}", MetaData(), *columns, prefixes=["TEMPORARY"], postgresql_on_commit="DROP")
    connection = db.session.connection()
    staged.create(connection)
    cursor: Any = connection.connection.cursor()
    with cursor, cursor.copy(sql.SQL("COPY {} FROM STDIN").format(sql.Identifier(staged.name))) as copy:
        for record in records:
            copy.write_row(record)
    if count_rows(staged) == 0:
        raise RegistryImportError("The file has no usable row.")
    # The joins need only the statistics of the key, which is the first column.
    db.session.execute(text(f"ANALYZE {staged.name} ({columns[0].name})"))
    return staged


def count_rows(table: Table, *conditions: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count()).select_from(table).where(*conditions)).scalar_one()


def count_affected_rows(statement: Executable) -> int:
    return db.session.connection().execute(statement, execution_options={"preserve_rowcount": True}).rowcount


def build_membership_condition(column: ColumnElement[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, without the limit on the number of bound parameters."""
    return column == any_(literal(list(values), ARRAY(Text)))


def check_drop(dropped_count: int, previous_count: int, description: str) -> None:
    if dropped_count > MAX_DROPPED_SHARE * previous_count:
        raise RegistryImportError(
            f"The file would drop {dropped_count} of {previous_count} {description}, so it may be incomplete. "
            "Pass --force to accept it."
        )


def merge_products(source: Source, staged: Table, malformed_row_numbers: set[str], is_forced: bool) -> str:
    """Make the products of `source` equal to those in `staged`, and return a description of the changes.

    A product in `malformed_row_numbers` stays listed: its unreadable row is no evidence that it has lapsed.
    """
    is_of_source = PRODUCTS.c.source == source
    can_be_delisted = ~build_membership_condition(PRODUCTS.c.registration_number, malformed_row_numbers)
    is_active = build_active_condition(PRODUCTS.c)
    is_staged = exists().where(staged.c.id == PRODUCTS.c.id)
    if not is_forced:
        dropped_count = count_rows(
            PRODUCTS, is_of_source, is_active, can_be_delisted, ~is_staged.where(build_active_condition(staged.c))
        )
        check_drop(dropped_count, count_rows(PRODUCTS, is_of_source, is_active), "active products")

    # Of a registration's rows an active one wins, then the latest date. The other columns make row order irrelevant.
    preference = (staged.c.is_listed.desc(), staged.c.valid_until.desc().nulls_last(), *staged.c)
    winners = select(staged).ext(distinct_on(staged.c.id)).order_by(staged.c.id, *preference).subquery()
    stored_values = tuple_(*(PRODUCTS.c[column.name] for column in winners.c))
    changed_count = count_affected_rows(
        update(PRODUCTS)
        .where(PRODUCTS.c.id == winners.c.id, stored_values.is_distinct_from(tuple_(*winners.c)))
        .where(or_(winners.c.is_listed, ~PRODUCTS.c.is_listed, can_be_delisted))
        .values({column.name: column for column in winners.c if column.name != "id"})
    )
    # Stored in the order of their names, the matches of a search lie in fewer pages.
    new_products = select(winners).where(~exists().where(PRODUCTS.c.id == winners.c.id)).order_by(winners.c.search_name)
    added_count = count_affected_rows(insert(PRODUCTS).from_select(ProductRow._fields, new_products))
    delisted_count = count_affected_rows(
        update(PRODUCTS).where(is_of_source, PRODUCTS.c.is_listed, can_be_delisted, ~is_staged).values(is_listed=False)
    )
    return f"{added_count} products added, {changed_count} changed, {delisted_count} no longer listed"


def merge_gtins(staged: Table, malformed_row_numbers: set[str], is_forced: bool) -> str:
    """Make the GTINs equal to those in `staged` but keep `malformed_row_numbers`, and describe the changes."""
    previous_count = count_rows(GTINS)
    is_staged = exists().where(staged.c.gtin == GTINS.c.gtin, staged.c.product_id == GTINS.c.product_id)
    is_in_malformed_row = build_membership_condition(
        GTINS.c.gtin, (number.zfill(14) for number in malformed_row_numbers)
    )
    removed_count = count_affected_rows(delete(GTINS).where(~is_staged, ~is_in_malformed_row))
    if not is_forced:
        check_drop(removed_count, previous_count, "GTINs")
    added_count = count_affected_rows(
        insert(GTINS).from_select(GtinRow._fields, select(staged)).on_conflict_do_nothing()
    )
    return f"{added_count} GTINs added, {removed_count} removed"
