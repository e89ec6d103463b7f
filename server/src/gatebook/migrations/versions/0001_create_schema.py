"""Create the schema and the database's hash parameters."""

import secrets

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    hash_parameters = op.create_table(
        "hash_parameters",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("salt", sa.LargeBinary, nullable=False),
        sa.Column("rounds", sa.Integer, nullable=False),
        sa.CheckConstraint("id = 1", name="single_row"),
    )
    op.bulk_insert(hash_parameters, [{"id": 1, "salt": secrets.token_bytes(16), "rounds": 600_000}])

    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("latitude", sa.Double, nullable=False),
        sa.Column("longitude", sa.Double, nullable=False),
        sa.Column("radius_km", sa.Double, nullable=False),
        sa.Column("contact_email", sa.String),
        sa.Column("access_code_hash", sa.String, nullable=False, unique=True),
        sa.Column("manager_code_hash", sa.String, nullable=False),
        sa.Column("code_version", sa.Integer, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime, nullable=False),
    )

    op.create_table(
        "images",
        sa.Column("path", sa.String, primary_key=True),
        sa.Column("store_id", sa.Uuid, sa.ForeignKey("stores.id"), nullable=False),
        sa.Column("media_type", sa.String, nullable=False),
        sa.Column("last_used_at", sa.DateTime, nullable=False),
    )

    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("store_id", sa.Uuid, sa.ForeignKey("stores.id"), nullable=False),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("type", sa.String, nullable=False),
        sa.Column("street", sa.String, nullable=False),
        sa.Column("city", sa.String, nullable=False),
        sa.Column("postcode", sa.String, nullable=False),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("notes", sa.String, nullable=False),
        sa.Column("map_image_path", sa.String, sa.ForeignKey("images.path")),
        sa.Column("deleted", sa.Boolean, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("updated_at", sa.DateTime, nullable=False),
        sa.CheckConstraint("type IN ('apartment', 'hotel')", name="type"),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),
    )
    op.create_index("ix_properties_store_id_revision", "properties", ["store_id", "revision"])
    op.create_index("ix_properties_map_image_path", "properties", ["map_image_path"])

    op.create_table(
        "gate_codes",
        sa.Column("property_id", sa.Uuid, sa.ForeignKey("properties.id"), primary_key=True),
        sa.Column("store_id", sa.Uuid, sa.ForeignKey("stores.id"), nullable=False),
        sa.Column("code", sa.String, nullable=False),
        sa.Column("previous_code", sa.String),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("updated_at", sa.DateTime, nullable=False),
        sa.Column("updated_by", sa.Uuid, nullable=False),
    )
    op.create_index("ix_gate_codes_store_id_revision", "gate_codes", ["store_id", "revision"])
