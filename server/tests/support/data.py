"""Builders of test data."""

from dataclasses import dataclass
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import update

from gatebook.auth.hashing import CodeHasher
from gatebook.auth.models import HashParametersRow
from gatebook.config import Settings
from gatebook.data_directory import open_database
from gatebook.stores.schemas import StoreCodes, StoreDetails
from gatebook.stores.service import create_store


@dataclass(frozen=True)
class SeededStore:
    id: UUID
    access_code: str
    manager_code: str


def create_database(settings, hash_rounds):
    with open_database(settings, create=True) as database, database.begin_write() as session:
        session.execute(update(HashParametersRow).values(rounds=hash_rounds))


def seed_store(database, access_code="DRIVER1", manager_code="MANAGER1", **overrides):
    fields = {"name": "North Store", "latitude": 40, "longitude": -100, "radius_km": 10}
    codes = StoreCodes(access_code=access_code, manager_code=manager_code)
    store_id = create_store(
        database, CodeHasher(database), StoreDetails(**fields | overrides), codes
    )
    return SeededStore(store_id, access_code, manager_code)


def build_property(**overrides):
    fields = {"name": "Sample Court", "type": "apartment", "street": "1250 North Sample Road"}
    return {"id": str(uuid4())} | fields | overrides


def encode_image(image, image_format, **save_options):
    buffer = BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_image(image_format="PNG", size=(40, 30), **save_options):
    return encode_image(Image.effect_noise(size, 64).convert("RGB"), image_format, **save_options)


def build_s3_settings(data_directory, endpoint_url, bucket):
    return Settings(
        data_directory=data_directory,
        s3_bucket=bucket,
        s3_endpoint_url=endpoint_url,
        s3_access_key_id="dummy",
        s3_secret_access_key="dummy",
    )
