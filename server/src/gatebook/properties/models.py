from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gatebook.database import Base


class PropertyRow(Base):
    __tablename__ = "properties"
    __table_args__ = (
        Index(None, "store_id", "revision"),
        CheckConstraint("type IN ('apartment', 'hotel')", name="type"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    name: Mapped[str]
    type: Mapped[str]
    street: Mapped[str]
    city: Mapped[str]
    postcode: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    notes: Mapped[str]
    map_image_path: Mapped[str | None] = mapped_column(ForeignKey("images.path"), index=True)
    deleted: Mapped[bool]
    revision: Mapped[int]
    updated_at: Mapped[datetime]
