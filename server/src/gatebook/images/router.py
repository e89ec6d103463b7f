from typing import Annotated

from fastapi import APIRouter, Path, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from gatebook.dependencies import Context, ManagerClaims, SessionClaims
from gatebook.errors import ErrorCode, describe_errors
from gatebook.images import service
from gatebook.images.schemas import ImageUpload

MAX_UPLOAD_BYTES = 2 * 1024 * 1024

_BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}

router = APIRouter(tags=["images"])


@router.post(
    "/images",
    status_code=201,
    max_body_size=MAX_UPLOAD_BYTES,
    responses=describe_errors(
        ErrorCode.INVALID_SESSION,
        ErrorCode.MANAGER_REQUIRED,
        ErrorCode.UNSUPPORTED_IMAGE_TYPE,
        ErrorCode.INVALID_FIELD,
        ErrorCode.INVALID_IMAGE,
    ),
)
async def upload_image(file: UploadFile, claims: ManagerClaims, context: Context) -> ImageUpload:
    """Store a JPEG or PNG of at most 1.5 MB and 2,000 px under a new, immutable path."""
    content = await file.read()
    path = await run_in_threadpool(
        service.store_image,
        context.database,
        context.image_storage,
        claims,
        content,
        file.content_type,
    )
    return ImageUpload(map_image_path=path)


@router.get(
    "/images/{mapImagePath}",
    response_class=Response,
    responses={
        200: {"content": {"image/jpeg": _BINARY_CONTENT, "image/png": _BINARY_CONTENT}},
        **describe_errors(ErrorCode.INVALID_SESSION, ErrorCode.NOT_FOUND, ErrorCode.INVALID_FIELD),
    },
)
async def read_image(
    path: Annotated[str, Path(alias="mapImagePath")], claims: SessionClaims, context: Context
) -> Response:
    """Return an image of the session's store."""
    content, media_type = await run_in_threadpool(
        service.read_image, context.database, context.image_storage, claims, path
    )
    return Response(content, media_type=media_type)
