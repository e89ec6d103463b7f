from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from gatebook.database import Base


class StoreRow(Base):
    __tablename__ = "stores"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    latitude: Mapped[float]
    longitude: Mapped[float]
    radius_km: Mapped[float]
    contact_email: Mapped[str | None]
    access_code_hash: Mapped[str] = mapped_column(unique=True)
    manager_code_hash: Mapped[str]
    code_version: Mapped[int]
    # The sync cursor. Each changed property or gate code is stamped with a new value.
    revision: Mapped[int]
    created_at: Mapped[datetime]

    def increment_revision(self) -> int:
        self.revision += 1
        return self.revision
