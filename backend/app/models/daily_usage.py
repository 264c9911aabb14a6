from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class DailyUsage(Base):
    """The number of messages that one install or client address sent on one UTC day."""

    __tablename__ = "daily_usage"

    day: Mapped[date] = mapped_column(primary_key=True)
    subject_hash: Mapped[bytes] = mapped_column(primary_key=True)
    message_count: Mapped[int]
