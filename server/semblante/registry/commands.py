"""The `flask registry` commands."""

from pathlib import Path

import click
from flask.cli import AppGroup

from semblante.registry.anvisa_files import ANVISA_FILES
from semblante.registry.csv_reader import RegistryImportError
from semblante.registry.importer import SourceFile, import_files
from semblante.registry.tasks import refresh_registry

FILE_PATH = click.Path(exists=True, dir_okay=False, path_type=Path)

registry_commands = AppGroup("registry", help="Load the ANVISA registry.")
force_option = click.option(
    "--force", "is_forced", is_flag=True, help="Accept a file that deactivates more than a tenth of its products."
)


@registry_commands.command("import")
@click.option("--devices", type=FILE_PATH, help=ANVISA_FILES["devices"].file_name)
@click.option("--medicines", type=FILE_PATH, help=ANVISA_FILES["medicines"].file_name)
@click.option("--prices", type=FILE_PATH, help=ANVISA_FILES["prices"].file_name)
@force_option
def run_import(is_forced: bool, **paths: Path | None) -> None:
    """Import ANVISA files, which may be gzipped. When one is bad, nothing changes."""
    files = {source: SourceFile(path) for source in ANVISA_FILES if (path := paths[source])}
    if not files:
        raise click.UsageError("Pass at least one of --devices, --medicines and --prices.")
    try:
        import_files(files, click.echo, is_forced=is_forced)
    except RegistryImportError as error:
        raise click.ClickException(str(error)) from error


@registry_commands.command("refresh")
@force_option
def run_refresh(is_forced: bool) -> None:
    """Download the ANVISA files that have changed, and import them."""
    try:
        refresh_registry(click.echo, is_forced=is_forced)
    except RegistryImportError as error:
        raise click.ClickException(str(error)) from error
