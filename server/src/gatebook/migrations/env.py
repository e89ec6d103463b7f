from contextlib import closing

from alembic import context

# Importing the models registers their tables, which autogenerate compares with the database.
import gatebook.auth.models
import gatebook.gate_codes.models
import gatebook.images.models
import gatebook.properties.models
import gatebook.stores.models  # noqa: F401
from gatebook.config import load_settings
from gatebook.database import Base, Database

database_path = context.config.attributes.get("database_path") or load_settings().database_path

with closing(Database(database_path)) as database, database.write_engine.connect() as connection:
    # A batch operation rebuilds its table, which enforced foreign keys would prevent.
    connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
    connection.exec_driver_sql("BEGIN IMMEDIATE")
    context.configure(connection=connection, target_metadata=Base.metadata, render_as_batch=True)
    context.run_migrations()
    connection.commit()
