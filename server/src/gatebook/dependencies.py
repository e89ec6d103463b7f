"""Route parameters that several domains share.

The dependencies are `async` and do no I/O, because FastAPI runs each synchronous one in the
thread pool.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gatebook.auth.schemas import Role
from gatebook.auth.tokens import Claims, InvalidSessionError
from gatebook.context import ServerContext
from gatebook.errors import ApiError, ErrorCode
from gatebook.schemas import MAX_SAFE_INTEGER

_bearer_scheme = HTTPBearer(auto_error=False, bearerFormat="JWT")


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


Context = Annotated[ServerContext, Depends(get_context)]


async def get_claims(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> Claims:
    if credentials is None:
        raise InvalidSessionError("The Authorization header must hold a bearer token")
    return context.token_codec.decode(credentials.credentials)


SessionClaims = Annotated[Claims, Depends(get_claims)]


async def get_manager_claims(claims: SessionClaims) -> Claims:
    if claims.role is not Role.MANAGER:
        raise ApiError(ErrorCode.MANAGER_REQUIRED, "This route requires the manager role")
    return claims


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else ""


ManagerClaims = Annotated[Claims, Depends(get_manager_claims)]
ClientAddress = Annotated[str, Depends(get_client_address)]
PropertyId = Annotated[UUID, Path(alias="propertyId")]
Cursor = Annotated[
    int,
    Query(ge=0, le=MAX_SAFE_INTEGER, description="The `cursor` of this route's last response."),
]
