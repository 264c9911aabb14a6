from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

TIMEOUT_SECONDS = 4
# A burst of requests queues for connections, and waiting is better than failing.
POOL_TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    pass


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver, or raise ValueError."""
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        url = None
    if url is None or url.get_backend_name() not in {"postgres", "postgresql"}:
        raise ValueError("must have the form postgresql://user:password@host:port/database")
    return url.set(drivername="postgresql+psycopg")


def create_database_engine(*, database_url: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        # Every statement is atomic by itself, and no row lock outlives its statement.
        isolation_level="AUTOCOMMIT",
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={
            "connect_timeout": TIMEOUT_SECONDS,
            "tcp_user_timeout": TIMEOUT_SECONDS * 1000,
            "options": f"-c statement_timeout={TIMEOUT_SECONDS}s",
        },
    )
