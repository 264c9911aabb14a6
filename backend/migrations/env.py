from alembic import context
from sqlalchemy import NullPool, create_engine

from app.config import DatabaseSettings, load_settings
from app.database import Base, parse_database_url
from app.models import daily_usage  # noqa: F401  (registers the table with Base.metadata)

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
