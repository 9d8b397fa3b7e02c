"""Streams the rows of an ANVISA file, and refuses a file that has another encoding or layout or is cut short."""

import csv
import gzip
import re
import zlib
from collections import Counter
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from semblante.registry.text import clean_text

MAX_HEADER_ROW_NUMBER = 200
PROGRESS_INTERVAL_ROWS = 20_000
BATCH_CHARACTER_COUNT = 64 * 1024
MAX_MALFORMED_SHARE = 0.1
# Nearly all non-ASCII characters of an ANVISA file are Portuguese, and at most half of a wrongly decoded one.
MIN_PORTUGUESE_SHARE = 0.7
PORTUGUESE_CHARACTERS = frozenset("áàâãçéêíóôõúüÁÀÂÃÇÉÊÍÓÔÕÚÜ®™")
NON_ASCII_CHARACTER = re.compile(r"[^\x00-\x7f]")

Log = Callable[[str], None]


class RegistryImportError(Exception):
    """A file cannot be downloaded or imported. The registry stays unchanged."""


class MalformedRowError(Exception):
    """A row cannot be read. The message is the reason, under which the report counts the row."""


class FileFormat(NamedTuple):
    encoding: str
    is_quoted: bool
    column_names: tuple[str, ...]


@dataclass
class ReadReport:
    row_count: int = 0
    malformed_count: int = 0
    skipped_counts: Counter[str] = field(default_factory=Counter)
    first_line_numbers: dict[str, int] = field(default_factory=dict)
    line_number: int = 0
    # The numbers in malformed rows. A shifted row does not tell which of them is the registration number or a GTIN.
    malformed_row_numbers: set[str] = field(default_factory=set)

    def count_skipped(self, reason: str) -> None:
        self.skipped_counts[reason] += 1
        self.first_line_numbers.setdefault(reason, self.line_number)

    def count_malformed(self, reason: str, values: Iterable[str] = ()) -> None:
        self.malformed_count += 1
        self.malformed_row_numbers.update(value for value in map(str.strip, values) if value.isdecimal())
        self.count_skipped(reason)

    def list_skipped(self) -> list[str]:
        return [
            f"{reason}: {count} (first on line {self.first_line_numbers[reason]})"
            for reason, count in self.skipped_counts.most_common()
        ]


def read_lines(path: Path, encoding: str, report: ReadReport) -> Iterator[str]:
    """Yield the lines of `path`, which may be gzipped. Raise at the end when they do not read as Portuguese."""
    character_counts: Counter[str] = Counter()
    open_file = gzip.open if path.suffix == ".gz" else open
    with open_file(path, "rt", encoding=encoding, errors="replace", newline="") as file:
        while lines := file.readlines(BATCH_CHARACTER_COUNT):
            character_counts.update(NON_ASCII_CHARACTER.findall("".join(lines)))
            for line in lines:
                report.line_number += 1
                yield line
    portuguese_count = sum(character_counts[character] for character in PORTUGUESE_CHARACTERS)
    if portuguese_count < MIN_PORTUGUESE_SHARE * character_counts.total():
        raise RegistryImportError(f"The encoding is not {encoding}: most accented letters decode to other characters.")


def find_header(rows: Iterable[list[str]], file_format: FileFormat) -> list[str]:
    """Consume `rows` up to the one that has every column of `file_format`, and return its names in upper case."""
    missing_names = list(file_format.column_names)
    for row in islice(rows, MAX_HEADER_ROW_NUMBER):
        header = [clean_text(cell).upper() for cell in row]
        row_missing_names = [name for name in file_format.column_names if name not in header]
        if not row_missing_names:
            if repeated_names := [name for name in file_format.column_names if header.count(name) > 1]:
                raise RegistryImportError(f"The header repeats the columns {', '.join(repeated_names)}.")
            return header
        missing_names = min(missing_names, row_missing_names, key=len)
    raise RegistryImportError(
        f"No header has the columns {', '.join(missing_names)}. "
        f"Expected ANVISA's CSV file, in {file_format.encoding} and delimited by semicolons."
    )


def read_rows(path: Path, file_format: FileFormat, report: ReadReport, log: Log) -> Iterator[list[str]]:
    """Yield the cleaned values of each row, in the order of `file_format.column_names`."""
    lines = read_lines(path, file_format.encoding, report)
    rows = csv.reader(lines, delimiter=";", quoting=csv.QUOTE_MINIMAL if file_format.is_quoted else csv.QUOTE_NONE)
    try:
        header = find_header(rows, file_format)
        column_indexes = [header.index(name) for name in file_format.column_names]
        field_count = len(header)
        for row in rows:
            if not "".join(row).strip():
                continue
            report.row_count += 1
            if report.row_count % PROGRESS_INTERVAL_ROWS == 0:
                log(f"{path.name}: {report.row_count} rows read")
            field_count = len(row)
            if field_count == len(header):
                yield [clean_text(row[index]) for index in column_indexes]
            else:
                report.count_malformed(f"rows without {len(header)} fields", row)
    except (csv.Error, OSError, EOFError, zlib.error) as error:
        raise RegistryImportError(f"Reading failed at line {report.line_number}: {error}") from error
    if field_count < len(header):
        raise RegistryImportError(f"The file is cut short: its last row has {field_count} of {len(header)} fields.")
    if report.malformed_count > MAX_MALFORMED_SHARE * report.row_count:
        raise RegistryImportError(
            f"Too many of {report.row_count} rows are malformed: {'; '.join(report.list_skipped())}."
        )
