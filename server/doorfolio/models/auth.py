from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import AgentId, Base, get_current_time


class SessionToken(Base):
    __tablename__ = "session_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    agent_id: Mapped[AgentId] = mapped_column(index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class RecoveryCode(Base):
    """The agent's one valid password recovery code."""

    __tablename__ = "recovery_codes"

    agent_id: Mapped[AgentId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """The requests counted for one key in the window that ends at expires_at."""

    __tablename__ = "rate_limit_counters"
    # Counting a request does not wait for the disk. A crash only resets the counts.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
