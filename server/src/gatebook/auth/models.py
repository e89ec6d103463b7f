from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gatebook.database import Base


class HashParametersRow(Base):
    """The salt and the round count of every code hash. The first migration inserts the one row."""

    __tablename__ = "hash_parameters"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    salt: Mapped[bytes]
    rounds: Mapped[int]
