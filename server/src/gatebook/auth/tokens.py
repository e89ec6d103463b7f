"""Session tokens and their signing secret."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

import jwt

from gatebook.auth.schemas import Role
from gatebook.errors import ApiError, ErrorCode, OperatorError
from gatebook.files import open_atomically

TOKEN_LIFETIME = timedelta(days=90)
MIN_SECRET_BYTES = 32


class InvalidSessionError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_SESSION, message, headers={"WWW-Authenticate": "Bearer"})


@dataclass(frozen=True, slots=True)
class Claims:
    user_id: UUID
    store_id: UUID
    role: Role
    code_version: int


class TokenCodec:
    def __init__(self, secret: bytes) -> None:
        self._key = jwt.Key.load(secret, "HS256")

    def encode(self, claims: Claims, lifetime: timedelta = TOKEN_LIFETIME) -> str:
        payload = {
            "sub": str(claims.user_id),
            "storeId": str(claims.store_id),
            "role": claims.role,
            "codeVersion": claims.code_version,
            "exp": datetime.now(UTC) + lifetime,
        }
        return jwt.encode(payload, self._key)

    def decode(self, token: str) -> Claims:
        """Verify the signature and the expiry. The caller checks `code_version`."""
        try:
            payload = jwt.decode(token, self._key, options={"require": ["exp"]})
        except jwt.InvalidTokenError:
            raise InvalidSessionError("The token is invalid or has expired") from None
        return Claims(
            user_id=UUID(payload["sub"]),
            store_id=UUID(payload["storeId"]),
            role=Role(payload["role"]),
            code_version=payload["codeVersion"],
        )


def load_token_codec(secret_path: Path) -> TokenCodec:
    """Return a codec for the secret at `secret_path`, which is generated if it is missing."""
    if not secret_path.exists():
        write_token_secret(secret_path)
    secret = secret_path.read_bytes()
    if len(secret) < MIN_SECRET_BYTES:
        raise OperatorError(
            f"{secret_path} is damaged; delete it to generate a new one, which ends every session"
        )
    return TokenCodec(secret)


def write_token_secret(path: Path) -> None:
    """Write a new random secret to `path`, which invalidates every earlier token."""
    with open_atomically(path) as file:
        file.write(secrets.token_hex(MIN_SECRET_BYTES).encode())
