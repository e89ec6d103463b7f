"""Add the code before the previous one to gate codes."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("gate_codes", sa.Column("earlier_code", sa.String))
