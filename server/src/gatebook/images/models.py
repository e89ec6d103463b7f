from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gatebook.database import Base


class ImageRow(Base):
    __tablename__ = "images"

    path: Mapped[str] = mapped_column(primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    media_type: Mapped[str]
    # When the image was uploaded, or when a property last stopped referring to it.
    last_used_at: Mapped[datetime]
