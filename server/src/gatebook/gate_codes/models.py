from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gatebook.database import Base


class GateCodeRow(Base):
    __tablename__ = "gate_codes"
    __table_args__ = (Index(None, "store_id", "revision"),)

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    code: Mapped[str]
    previous_code: Mapped[str | None]
    # The code before `previous_code`, which replaces it when a cleared code is restored.
    earlier_code: Mapped[str | None]
    version: Mapped[int]
    revision: Mapped[int]
    updated_at: Mapped[datetime]
    updated_by: Mapped[UUID]
