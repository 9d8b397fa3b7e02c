"""The layouts of ANVISA's three open-data files, and the meaning of their rows."""

import calendar
import re
from collections.abc import Callable, Iterator
from datetime import date
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

from semblante.registry.csv_reader import FileFormat, Log, MalformedRowError, ReadReport, RegistryImportError, read_rows
from semblante.registry.models import Source
from semblante.registry.products import ProductRow, Registration, build_device, build_medicine, compute_product_id

MEDICINE_NUMBER_LENGTH = 9
MEDICINE_STATUSES = {"ATIVO": True, "INATIVO": False}
RISK_CLASSES = ("I", "II", "III", "IV", "")
REGISTRATION_NUMBER = re.compile(r"[0-9]{7,13}")
FULL_DATE = re.compile(r"(\d\d?)/(\d\d?)/(\d{4})")
MONTH_AND_YEAR = re.compile(r"(0?[1-9]|1[0-2])/?((?:19|20)\d\d)")
SPREADSHEET_QUOTED_VALUE = re.compile(r'"[^"]*(?:""[^"]*)+"')
GTIN = re.compile(r"[0-9]{8}|[0-9]{12,14}")


class GtinRow(NamedTuple):
    """The columns of RegistryGtin."""

    gtin: str
    product_id: UUID


def is_valid_gtin(digits: str) -> bool:
    if not GTIN.fullmatch(digits):
        return False
    return sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(reversed(digits))) % 10 == 0


def check_registration(number: str, name: str) -> None:
    if not REGISTRATION_NUMBER.fullmatch(number):
        raise MalformedRowError("rows with an invalid registration number")
    if not name:
        raise MalformedRowError("rows without a name")


def parse_device_validity(text: str) -> date | None:
    if text.upper() == "VIGENTE":
        return None
    match = FULL_DATE.fullmatch(text)
    day, month, year = map(int, match.groups()) if match else (0, 0, 0)
    try:
        return date(year, month, day)
    except ValueError as error:
        raise MalformedRowError("rows with a validity other than VIGENTE or dd/mm/yyyy") from error


def parse_medicine_validity(text: str) -> date | None:
    """Return the last day of the month in `text`, or None. The medicine's status does not depend on it."""
    if not (match := MONTH_AND_YEAR.fullmatch(text)):
        return None
    month, year = map(int, match.groups())
    return date(year, month, calendar.monthrange(year, month)[1])


def remove_spreadsheet_quoting(value: str) -> str:
    """The device file has no quoting, but a spreadsheet that saves it again quotes the values that contain a quote."""
    return value[1:-1].replace('""', '"').strip() if SPREADSHEET_QUOTED_VALUE.fullmatch(value) else value


def parse_device(values: list[str], report: ReadReport) -> Iterator[ProductRow]:
    number, name, holder, technical_name, validity, risk_class = [
        remove_spreadsheet_quoting(value) if '"' in value else value for value in values
    ]
    check_registration(number, name)
    if risk_class.upper() not in RISK_CLASSES:
        raise MalformedRowError("rows with a risk class other than I, II, III or IV")
    registration = Registration(number, name, holder, technical_name, parse_device_validity(validity), is_listed=True)
    yield build_device(registration, risk_class.upper())


def parse_medicine(values: list[str], report: ReadReport) -> Iterator[ProductRow]:
    number, name, holder, therapeutic_class, validity, status, ingredient = values
    if not number:
        report.count_skipped("rows without a registration number")
        return
    check_registration(number, name)
    if (is_listed := MEDICINE_STATUSES.get(status.upper())) is None:
        raise RegistryImportError(
            f"SITUACAO_REGISTRO is {status!r} on line {report.line_number}, not Ativo or Inativo."
        )
    valid_until = parse_medicine_validity(validity)
    if validity and valid_until is None:
        report.count_skipped("unreadable validity dates")
    yield build_medicine(Registration(number, name, holder, therapeutic_class, valid_until, is_listed), ingredient)


def parse_price(values: list[str], report: ReadReport) -> Iterator[GtinRow]:
    presentation_number, *eans = values
    if presentation_number in ("", "-"):
        report.count_skipped("rows without a registration number")
        return
    if not REGISTRATION_NUMBER.fullmatch(presentation_number):
        raise MalformedRowError("rows with an invalid registration number")
    product_id = compute_product_id("medicines", presentation_number[:MEDICINE_NUMBER_LENGTH])
    for ean in eans:
        if is_valid_gtin(ean):
            yield GtinRow(ean.zfill(14), product_id)
        elif ean not in ("", "-"):
            report.count_malformed("EANs of a wrong length or check digit")


class AnvisaFile(NamedTuple):
    file_name: str
    file_format: FileFormat
    parse_row: Callable[[list[str], ReadReport], Iterator[ProductRow | GtinRow]]


DEVICE_COLUMNS = (
    "NUMERO_REGISTRO_CADASTRO",
    "NOME_COMERCIAL",
    "DETENTOR_REGISTRO_CADASTRO",
    "NOME_TECNICO",
    "VALIDADE_REGISTRO_CADASTRO",
    "CLASSE_RISCO",
)
MEDICINE_COLUMNS = (
    "NUMERO_REGISTRO_PRODUTO",
    "NOME_PRODUTO",
    "EMPRESA_DETENTORA_REGISTRO",
    "CLASSE_TERAPEUTICA",
    "DATA_VENCIMENTO_REGISTRO",
    "SITUACAO_REGISTRO",
    "PRINCIPIO_ATIVO",
)
PRICE_COLUMNS = ("REGISTRO", "EAN 1", "EAN 2", "EAN 3")

ANVISA_FILES: dict[Source, AnvisaFile] = {
    "devices": AnvisaFile(
        "TA_PRODUTO_SAUDE_SITE.csv",
        FileFormat("windows-1252", is_quoted=False, column_names=DEVICE_COLUMNS),
        parse_device,
    ),
    "medicines": AnvisaFile(
        "DADOS_ABERTOS_MEDICAMENTOS.csv",
        FileFormat("windows-1252", is_quoted=True, column_names=MEDICINE_COLUMNS),
        parse_medicine,
    ),
    "prices": AnvisaFile(
        "TA_PRECO_MEDICAMENTO.csv",
        FileFormat("utf-8-sig", is_quoted=True, column_names=PRICE_COLUMNS),
        parse_price,
    ),
}


def read_records(source: Source, path: Path, report: ReadReport, log: Log) -> Iterator[ProductRow | GtinRow]:
    """Yield the records of `path`, duplicates included, and count its skipped rows in `report`."""
    anvisa_file = ANVISA_FILES[source]
    for values in read_rows(path, anvisa_file.file_format, report, log):
        try:
            yield from anvisa_file.parse_row(values, report)
        except MalformedRowError as error:
            report.count_malformed(str(error), values)
