"""The `gatebook` command."""

import logging
import sqlite3
import sys
from contextlib import closing
from pathlib import Path
from typing import Annotated, NoReturn
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DatabaseError

from gatebook.app import create_api, create_app
from gatebook.auth.hashing import CodeHasher, generate_code
from gatebook.backups import create as backup_creation
from gatebook.backups import restore as backup_restoration
from gatebook.config import load_settings
from gatebook.context import open_server_context
from gatebook.data_directory import create_data_directory, open_database
from gatebook.errors import ApiError, OperatorError
from gatebook.images import pruning
from gatebook.images.storage import StorageError
from gatebook.openapi import render_openapi_document
from gatebook.server import run_server
from gatebook.stores import service as stores
from gatebook.stores.schemas import StoreCodes, StoreDetails

cli = typer.Typer(
    help="Run and administer a Gatebook server. Settings are GATEBOOK_* environment variables.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
    rich_markup_mode=None,
)

StoreId = Annotated[UUID, typer.Argument(help="The store's id, as printed by list-stores.")]


@cli.command()
def serve(
    host: str = "127.0.0.1", port: Annotated[int, typer.Option(min=0, max=65535)] = 8000
) -> None:
    """Migrate the database and serve the API."""
    settings = load_settings()
    with open_server_context(settings) as context:
        run_server(create_app(context), settings, host, port)


@cli.command()
def create_store(
    *,
    name: Annotated[str, typer.Option()],
    latitude: Annotated[float, typer.Option(help="The center of the delivery area.")],
    longitude: Annotated[float, typer.Option(help="The center of the delivery area.")],
    radius_km: Annotated[float, typer.Option(help="The radius of the delivery area.")],
    contact_email: Annotated[
        str | None, typer.Option(help="Is told when the access code is replaced.")
    ] = None,
    access_code: Annotated[str | None, typer.Option(help="Default: generated.")] = None,
    manager_code: Annotated[str | None, typer.Option(help="Default: generated.")] = None,
) -> None:
    """Create a store and print its two codes."""
    details = StoreDetails(
        name=name,
        latitude=latitude,
        longitude=longitude,
        radius_km=radius_km,
        contact_email=contact_email,
    )
    codes = StoreCodes(
        access_code=generate_code() if access_code is None else access_code,
        manager_code=generate_code() if manager_code is None else manager_code,
    )
    with (
        open_database(load_settings(), create=True) as database,
        closing(CodeHasher(database)) as code_hasher,
    ):
        store_id = stores.create_store(database, code_hasher, details, codes)
    typer.echo(f"Store id: {store_id}")
    typer.echo(f"Access code: {codes.access_code}")
    typer.echo(f"Manager code: {codes.manager_code}")
    typer.echo("The codes are stored as hashes and cannot be shown again.")


@cli.command()
def list_stores() -> None:
    """Print one tab-separated line for each store."""
    with open_database(load_settings()) as database:
        rows = stores.list_stores(database)
    typer.echo("\t".join(["id", *StoreDetails.model_fields]))
    for row in rows:
        values = [row.id, *(getattr(row, name) for name in StoreDetails.model_fields)]
        typer.echo("\t".join("" if value is None else str(value) for value in values))


@cli.command()
def update_store(
    store_id: StoreId,
    *,
    name: str | None = None,
    latitude: float | None = None,
    longitude: float | None = None,
    radius_km: float | None = None,
    contact_email: Annotated[str | None, typer.Option(help='"" removes the address.')] = None,
) -> None:
    """Change a store's name, delivery area or contact address."""
    options = {"name": name, "latitude": latitude, "longitude": longitude, "radius_km": radius_km}
    changes: dict[str, object] = {key: value for key, value in options.items() if value is not None}
    if contact_email is not None:
        changes["contact_email"] = contact_email or None
    if not changes:
        raise OperatorError("Give at least one option to change; --help lists them")
    with open_database(load_settings()) as database:
        stores.update_store(database, store_id, changes)
    typer.echo(f"Updated store {store_id}.")


@cli.command()
def reset_manager_code(store_id: StoreId) -> None:
    """Generate a new manager code and end every session of the store."""
    manager_code = generate_code()
    with open_database(load_settings()) as database, closing(CodeHasher(database)) as code_hasher:
        stores.reset_manager_code(database, code_hasher, store_id, manager_code)
    typer.echo(f"Manager code: {manager_code}")
    typer.echo("Every session of the store has ended. The access code is unchanged.")


@cli.command()
def reset_access_code(store_id: StoreId) -> None:
    """Generate a new access code, if the current one is lost, and end the store's sessions."""
    access_code = generate_code()
    with open_database(load_settings()) as database, closing(CodeHasher(database)) as code_hasher:
        stores.reset_access_code(database, code_hasher, store_id, access_code)
    typer.echo(f"Access code: {access_code}")
    typer.echo("Every session of the store has ended. The manager code is unchanged.")


@cli.command()
def create_backup(
    output: Annotated[
        Path | None,
        typer.Option(help="Default: a new file in the backup directory, where retention applies."),
    ] = None,
) -> None:
    """Back up the database and the images, and print the file's path. The server may be running."""
    settings = load_settings()
    if output is None:
        output = backup_creation.create_retained_backup(settings)
    else:
        backup_creation.create_backup(settings, output)
    typer.echo(output)


@cli.command()
def restore_backup(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Replace all data with a backup. The server must be stopped."""
    result = backup_restoration.restore_backup(load_settings(), file)
    typer.echo(f"Restored the backup of {result.backup_created_at:%Y-%m-%d %H:%M:%S} UTC.")
    if result.replaced_data_path:
        typer.echo(f"The replaced data is kept in {result.replaced_data_path}")
    typer.echo("Every session has ended. The access and manager codes are now those of the backup.")


@cli.command()
def prune_images() -> None:
    """Delete the images that no property has referred to for a week."""
    typer.echo(f"Deleted images: {pruning.prune_images(load_settings())}")


@cli.command()
def run_worker() -> None:
    """Run the nightly backup, the nightly pruning and the mail task. Requires Redis."""
    # Imported here so that the other commands do not load Celery.
    from gatebook.jobs import tasks  # noqa: PLC0415

    settings = load_settings()
    create_data_directory(settings)
    tasks.run_worker(settings)


@cli.command()
def export_openapi(output: Annotated[Path, typer.Option(dir_okay=False)]) -> None:
    """Write the OpenAPI document."""
    output.write_text(render_openapi_document(create_api()), encoding="utf-8")


def main() -> None:
    """Run the CLI, and report an expected failure in one line without a traceback."""
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("alembic").setLevel(logging.WARNING)
    try:
        cli()
    except (OperatorError, ApiError, StorageError, OSError) as error:
        _exit_with_error(str(error))
    except ValidationError as error:
        _exit_with_error("\n".join(_describe_invalid_options(error)))
    except DatabaseError as error:
        _exit_with_error(f"The database is unavailable: {error.orig}")
    except sqlite3.DatabaseError as error:
        _exit_with_error(f"The database is unavailable: {error}")


def _describe_invalid_options(error: ValidationError) -> list[str]:
    lines = []
    for detail in error.errors():
        field_name = str(detail["loc"][0])
        value = "" if field_name in StoreCodes.model_fields else f", got {detail['input']!r}"
        lines.append(f"--{field_name.replace('_', '-')}: {detail['msg']}{value}")
    return lines


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    sys.exit(1)
