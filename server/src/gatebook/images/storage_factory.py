from gatebook.config import Settings
from gatebook.images.storage import DirectoryImageStorage, ImageStorage


def create_image_storage(settings: Settings) -> ImageStorage:
    if not (settings.s3_bucket and settings.s3_access_key_id and settings.s3_secret_access_key):
        return DirectoryImageStorage(settings.image_directory)

    # Imported here so that a server without S3 does not load boto3.
    from gatebook.images.s3_storage import S3ImageStorage  # noqa: PLC0415

    return S3ImageStorage(
        bucket=settings.s3_bucket,
        endpoint_url=str(settings.s3_endpoint_url) if settings.s3_endpoint_url else None,
        region=settings.s3_region,
        access_key_id=settings.s3_access_key_id,
        secret_access_key=settings.s3_secret_access_key.get_secret_value(),
    )
