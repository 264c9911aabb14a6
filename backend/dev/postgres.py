"""Creates, migrates and drops databases on the PostgreSQL server in DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, text

from app.database import TIMEOUT_SECONDS, parse_database_url

BACKEND_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///stillmere_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    url = parse_database_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_database(database_url: str) -> Connection:
    return create_engine(
        parse_database_url(database_url),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": TIMEOUT_SECONDS},
    ).connect()


def connect_maintenance_database(database_url: str) -> Connection:
    return connect_database(replace_database_name(database_url, "postgres"))


def create_database_if_missing(database_url: str) -> None:
    database_name = parse_database_url(database_url).database
    # Without a name, PostgreSQL connects to the role's own database.
    if not database_name:
        return
    with connect_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": database_name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def create_alembic_config(database_url: str) -> Config:
    return Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def reserve_database_url() -> Iterator[str]:
    """Yield the URL of a database that does not exist yet, and drop it afterwards."""
    database_name = f"stillmere_test_{uuid4().hex}"
    database_url = replace_database_name(get_database_url(), database_name)
    with connect_maintenance_database(database_url) as connection:
        try:
            yield database_url
        finally:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {database_name} WITH (FORCE)")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        migrate_database(database_url)
        yield database_url
