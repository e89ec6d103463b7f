import asyncio
import math
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from weakref import WeakValueDictionary

from limits import RateLimitItem, RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from gatebook.auth.client_address import get_limit_key
from gatebook.errors import ApiError, ErrorCode

FAILURE_LIMIT = RateLimitItemPerMinute(amount=30, multiples=10)

_COUNTED_ERROR_CODES = {
    ErrorCode.UNKNOWN_ACCESS_CODE,
    ErrorCode.WRONG_MANAGER_CODE,
    ErrorCode.ACCESS_CODE_IN_USE,
}


class AttemptLimiter:
    """Limits the failed code attempts of each client address."""

    def __init__(self, limit: RateLimitItem = FAILURE_LIMIT) -> None:
        self._limit = limit
        self._limiter = MovingWindowRateLimiter(MemoryStorage())
        self._locks: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()

    @asynccontextmanager
    async def limit_attempt(self, client_address: str) -> AsyncIterator[None]:
        """Run one attempt, and count it if it raises an error that reveals something of a code.

        The attempts of one address run one at a time, so parallel wrong codes cannot pass the
        limit and parallel right codes are not refused.
        """
        key = get_limit_key(client_address)
        async with self._locks.setdefault(key, asyncio.Lock()):
            if not self._limiter.test(self._limit, key):
                raise self._build_limit_error(key)
            try:
                yield
            except ApiError as error:
                if error.error_code in _COUNTED_ERROR_CODES:
                    self._limiter.hit(self._limit, key)
                raise

    def _build_limit_error(self, key: str) -> ApiError:
        reset_time = self._limiter.get_window_stats(self._limit, key).reset_time
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        return ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"Too many failed attempts; retry after {retry_after_seconds} s",
            headers={"Retry-After": str(retry_after_seconds)},
        )
