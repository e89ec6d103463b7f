from collections.abc import Iterator
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from gatebook.images.storage import StorageError

KEY_PREFIX = "images/"


class S3ImageStorage:
    def __init__(
        self,
        *,
        bucket: str,
        endpoint_url: str | None,
        region: str,
        access_key_id: str,
        secret_access_key: str,
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=Config(
                connect_timeout=3,
                read_timeout=10,
                retries={"mode": "standard", "total_max_attempts": 2},
                # Some S3-compatible servers reject boto3's default checksums and host names.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
                s3={"addressing_style": "path" if endpoint_url else "auto"},
            ),
        )

    def write(self, path: str, content: bytes) -> None:
        with _translate_errors():
            self._client.put_object(Bucket=self._bucket, Key=KEY_PREFIX + path, Body=content)

    def read(self, path: str) -> bytes | None:
        with _translate_errors():
            try:
                response = self._client.get_object(Bucket=self._bucket, Key=KEY_PREFIX + path)
            except self._client.exceptions.NoSuchKey:
                return None
            return response["Body"].read()

    def delete(self, path: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=KEY_PREFIX + path)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise StorageError(f"The S3 request failed: {error}") from error
