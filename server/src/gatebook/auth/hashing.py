"""Generation and hashing of access codes and manager codes."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor

from passlib.hash import pbkdf2_sha256

from gatebook.auth.models import HashParametersRow
from gatebook.database import Database

HASH_THREAD_COUNT = 2
GENERATED_CODE_LENGTH = 10
# Without 0, O, 1, I and L, which are easy to confuse.
_GENERATED_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code() -> str:
    return "".join(secrets.choice(_GENERATED_CODE_ALPHABET) for _ in range(GENERATED_CODE_LENGTH))


class CodeHasher:
    """Hashes case-insensitively with the database's one salt, so a hash can be looked up."""

    def __init__(self, database: Database) -> None:
        with database.begin_read() as session:
            parameters = session.get_one(HashParametersRow, 1)
            self._handler = pbkdf2_sha256.using(  # type: ignore[no-untyped-call]
                salt=parameters.salt, rounds=parameters.rounds
            )
        self._executor = ThreadPoolExecutor(HASH_THREAD_COUNT, thread_name_prefix="code-hasher")

    def hash_code(self, code: str) -> str:
        return str(self._handler.hash(code.upper()))

    async def hash_code_async(self, code: str) -> str:
        """Hash on dedicated threads, so unlock attempts cannot occupy the request thread pool."""
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._executor, self.hash_code, code)

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)
