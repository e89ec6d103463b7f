from collections import Counter

from gatebook.auth.client_address import get_limit_key

MAX_SOCKET_COUNT = 500
MAX_SOCKET_COUNT_PER_ADDRESS = 100


class UnauthenticatedSocketLimiter:
    """Bounds the memory that clients without a session can occupy. Call it from the event loop."""

    def __init__(self) -> None:
        self._socket_counts: Counter[str] = Counter()

    def acquire(self, client_address: str) -> bool:
        """Count one more socket of `client_address`, or return false if a limit is reached."""
        key = get_limit_key(client_address)
        if (
            self._socket_counts.total() >= MAX_SOCKET_COUNT
            or self._socket_counts[key] >= MAX_SOCKET_COUNT_PER_ADDRESS
        ):
            return False
        self._socket_counts[key] += 1
        return True

    def release(self, client_address: str) -> None:
        # Subtracting a Counter removes the keys that reach zero.
        self._socket_counts -= Counter([get_limit_key(client_address)])
