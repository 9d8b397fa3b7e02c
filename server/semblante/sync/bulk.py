"""Matches, inserts and updates many rows with one statement.

PostgreSQL receives them as one JSON parameter, because the driver's conversion of each value costs more than the write.
"""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import (
    JSON,
    ColumnElement,
    SQLColumnExpression,
    TableValuedAlias,
    Uuid,
    cast,
    func,
    insert,
    literal,
    literal_column,
    select,
    update,
)

from semblante.accounts.revisions import SyncedRecord
from semblante.extensions import db

# Values by attribute name.
Row = dict[str, Any]


def match_ids(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Return the condition that `column` is in `ids`."""
    if is_postgresql():
        return column.in_(select(cast(func.json_array_elements_text(bind_json(list(ids))), Uuid)))
    return column.in_(ids)


def insert_rows(model: type[SyncedRecord], rows: Iterable[Row]) -> None:
    """Insert `rows`. A column that a row lacks gets the model's default."""
    for names, group in group_by_names(rows).items():
        if is_postgresql():
            db.session.execute(insert(model).from_select(names, select(bind_rows(model, names, group))))
        else:
            db.session.execute(insert(model), group)


def update_rows(model: type[SyncedRecord], rows: Iterable[Row]) -> None:
    """Write each of `rows` to the stored row with the same `id`. A column that a row lacks keeps its value."""
    for names, group in group_by_names(rows).items():
        if is_postgresql():
            source = bind_rows(model, names, group)
            values = {name: source.c[name] for name in names if name != "id"}
            statement = update(model).where(model.id == source.c.id).values(values)
            db.session.execute(statement, execution_options={"synchronize_session": False})
        else:
            db.session.execute(update(model), group)


def group_by_names(rows: Iterable[Row]) -> dict[tuple[str, ...], list[Row]]:
    groups = defaultdict(list)
    for row in rows:
        groups[tuple(sorted(row))].append(row)
    return groups


def bind_rows(model: type[SyncedRecord], names: tuple[str, ...], rows: list[Row]) -> TableValuedAlias:
    """Return `rows` as a table whose columns `names` have the types of `model`."""
    row_type: ColumnElement[Any] = literal_column(f"NULL::{model.__tablename__}")
    return func.json_populate_recordset(row_type, bind_json(rows)).table_valued(*names)


def bind_json(value: object) -> ColumnElement[Any]:
    return cast(literal(orjson.dumps(value).decode()), JSON)


def is_postgresql() -> bool:
    return db.engine.dialect.name == "postgresql"
