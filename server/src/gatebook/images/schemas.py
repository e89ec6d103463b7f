from pydantic import Field

from gatebook.schemas import ResponseModel


class ImageUpload(ResponseModel):
    map_image_path: str = Field(description="One URL path segment that is also a safe file name.")
