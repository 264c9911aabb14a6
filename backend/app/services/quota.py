"""Daily message limits per install and per client address, shared by all workers."""

import hmac
import logging
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, date, datetime, time, timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.errors import DailyLimitError, DatabaseUnavailableError
from app.models.daily_usage import DailyUsage

INSTALL_DAILY_LIMIT = 30

# Affects no row once the count is at the limit. PostgreSQL locks the row before it evaluates the
# condition, so concurrent statements cannot exceed the limit.
INCREMENT_COUNT = (
    insert(DailyUsage)
    .values(day=bindparam("utc_day"), subject_hash=bindparam("hash"), message_count=1)
    .on_conflict_do_update(
        index_elements=[DailyUsage.day, DailyUsage.subject_hash],
        set_={DailyUsage.message_count: DailyUsage.message_count + 1},
        where=DailyUsage.message_count < bindparam("limit"),
    )
    .execution_options(preserve_rowcount=True)
)
DECREMENT_COUNT = (
    update(DailyUsage)
    .where(DailyUsage.day == bindparam("utc_day"), DailyUsage.subject_hash == bindparam("hash"))
    .values(message_count=DailyUsage.message_count - 1)
)

RowKey = dict[str, date | bytes]

logger = logging.getLogger(__name__)


class DailyQuota:
    def __init__(self, *, engine: AsyncEngine, hash_key: bytes, address_limit: int) -> None:
        self._engine = engine
        self._hash_key = hash_key
        self._address_limit = address_limit
        self._last_purge_day: date | None = None

    async def check_storage(self) -> None:
        async with self._connect() as connection:
            await connection.execute(select(DailyUsage).limit(0))

    @asynccontextmanager
    async def charge_message(
        self, *, install_id: UUID, address: str, now: datetime
    ) -> AsyncIterator[None]:
        """Count one message against both limits, and refund it if the block raises.

        `now` is in UTC. No database connection is held while the block runs.
        """
        address_key = self._build_row_key(now.date(), f"address:{normalize_address(address)}")
        install_key = self._build_row_key(now.date(), f"install:{install_id}")
        retry_after_seconds = get_seconds_to_midnight(now)
        async with self._connect() as connection:
            await self._purge_past_days(connection, now.date())
            # The address is first so that a client at its limit cannot add rows for new installs.
            if not await increment_count(connection, address_key, self._address_limit):
                raise DailyLimitError(limit_name="address", retry_after_seconds=retry_after_seconds)
            if not await increment_count(connection, install_key, INSTALL_DAILY_LIMIT):
                await connection.execute(DECREMENT_COUNT, address_key)
                raise DailyLimitError(limit_name="install", retry_after_seconds=retry_after_seconds)
        try:
            yield
        except Exception:
            await self._refund_message([install_key, address_key])
            raise

    def _build_row_key(self, day: date, subject: str) -> RowKey:
        # The day is part of the hash so that rows in backups cannot be linked across days.
        subject_hash = hmac.digest(self._hash_key, f"{day}:{subject}".encode(), "sha256")
        return {"utc_day": day, "hash": subject_hash}

    async def _refund_message(self, row_keys: list[RowKey]) -> None:
        try:
            async with self._connect() as connection:
                for row_key in row_keys:
                    await connection.execute(DECREMENT_COUNT, row_key)
        except DatabaseUnavailableError as error:
            logger.warning("Could not refund a message: %s", error)

    async def _purge_past_days(self, connection: AsyncConnection, today: date) -> None:
        if self._last_purge_day != today:
            await connection.execute(delete(DailyUsage).where(DailyUsage.day < today))
            self._last_purge_day = today

    @asynccontextmanager
    async def _connect(self) -> AsyncIterator[AsyncConnection]:
        try:
            async with self._engine.connect() as connection:
                yield connection
        except SQLAlchemyError as error:
            raise DatabaseUnavailableError(str(error).partition("\n")[0]) from error


async def increment_count(connection: AsyncConnection, row_key: RowKey, limit: int) -> bool:
    """Return False, and change nothing, if the count has reached `limit`."""
    result = await connection.execute(INCREMENT_COUNT, {**row_key, "limit": limit})
    return result.rowcount == 1


def normalize_address(address: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        parsed_address = ip_address(address)
    except ValueError:
        return address
    if isinstance(parsed_address, IPv6Address):
        network = IPv6Network((int(parsed_address), 64), strict=False)
        return str(parsed_address.ipv4_mapped or network)
    return address


def get_seconds_to_midnight(now: datetime) -> int:
    midnight = datetime.combine(now.date() + timedelta(days=1), time.min, UTC)
    return math.ceil((midnight - now).total_seconds())
