"""The long-lived objects of one server process."""

from collections.abc import Iterator
from contextlib import ExitStack, closing, contextmanager
from dataclasses import dataclass

from gatebook.auth.hashing import CodeHasher
from gatebook.auth.rate_limit import AttemptLimiter
from gatebook.auth.tokens import TokenCodec, load_token_codec
from gatebook.config import Settings
from gatebook.data_directory import lock_server, open_database
from gatebook.database import Database
from gatebook.events.hub import EventHub
from gatebook.events.socket_limit import UnauthenticatedSocketLimiter
from gatebook.images.storage import ImageStorage
from gatebook.images.storage_factory import create_image_storage
from gatebook.jobs.publisher import JobPublisher


@dataclass(frozen=True)
class ServerContext:
    database: Database
    token_codec: TokenCodec
    code_hasher: CodeHasher
    attempt_limiter: AttemptLimiter
    socket_limiter: UnauthenticatedSocketLimiter
    event_hub: EventHub
    image_storage: ImageStorage
    job_publisher: JobPublisher | None


@contextmanager
def open_server_context(settings: Settings) -> Iterator[ServerContext]:
    """Lock and migrate the data directory, and create what is missing in it."""
    with ExitStack() as stack:
        stack.enter_context(lock_server(settings))
        database = stack.enter_context(open_database(settings, create=True))
        yield ServerContext(
            database=database,
            token_codec=load_token_codec(settings.token_secret_path),
            code_hasher=stack.enter_context(closing(CodeHasher(database))),
            attempt_limiter=AttemptLimiter(),
            socket_limiter=UnauthenticatedSocketLimiter(),
            event_hub=EventHub(),
            image_storage=create_image_storage(settings),
            job_publisher=(
                stack.enter_context(closing(JobPublisher(settings))) if settings.redis_url else None
            ),
        )
