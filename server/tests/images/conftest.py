"""Runs every image test on the data directory and on a loopback S3 server."""

from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from gatebook.config import Settings
from tests.support.data import build_s3_settings
from tests.support.servers import HOST


@pytest.fixture(scope="session")
def s3_client():
    server = ThreadedMotoServer(ip_address=HOST, port=0, verbose=False)
    server.start()
    yield boto3.client(
        "s3",
        endpoint_url=f"http://{HOST}:{server.get_host_and_port()[1]}",
        region_name="us-east-1",
        aws_access_key_id="dummy",
        aws_secret_access_key="dummy",
    )
    server.stop()


@pytest.fixture(params=["directory", "s3"])
def settings(request, data_directory, s3_client):
    if request.param == "directory":
        return Settings(data_directory=data_directory)
    bucket = uuid4().hex
    s3_client.create_bucket(Bucket=bucket)
    return build_s3_settings(data_directory, s3_client.meta.endpoint_url, bucket)


@pytest.fixture
def list_stored_paths(settings, s3_client):
    def list_paths():
        if settings.s3_bucket is None:
            return {path.name for path in settings.image_directory.glob("*")}
        objects = s3_client.list_objects_v2(Bucket=settings.s3_bucket).get("Contents", [])
        return {item["Key"].removeprefix("images/") for item in objects}

    return list_paths
