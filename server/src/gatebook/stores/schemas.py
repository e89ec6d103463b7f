from typing import Annotated

from pydantic import BaseModel, ConfigDict, EmailStr, Field

from gatebook.auth.schemas import StoreCode
from gatebook.schemas import Latitude, Longitude, RequestModel, SingleLine


class AccessCodeUpdate(RequestModel):
    code: StoreCode


class StoreDetails(BaseModel):
    """The fields of a store that the operator sets."""

    model_config = ConfigDict(from_attributes=True, str_strip_whitespace=True)

    name: Annotated[str, Field(min_length=1, max_length=80), SingleLine]
    latitude: Latitude
    longitude: Longitude
    radius_km: Annotated[float, Field(gt=0, le=500, allow_inf_nan=False)]
    contact_email: EmailStr | None = None


class StoreCodes(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True, str_strip_whitespace=True)

    access_code: StoreCode
    manager_code: StoreCode
