import logging
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from gatebook.config import Settings

logger = logging.getLogger(__name__)


class JobPublisher:
    """Publishes tasks on its own thread, so Redis can neither delay nor fail a request."""

    def __init__(self, settings: Settings) -> None:
        # Imported here so that a server without Redis does not load Celery.
        from gatebook.jobs import tasks  # noqa: PLC0415

        celery_app = tasks.create_celery_app(settings)
        # Without these options, publishing to an unresponsive Redis blocks for minutes.
        celery_app.conf.broker_transport_options = {
            "socket_timeout": 1,
            "socket_connect_timeout": 1,
            "max_retries": 0,
        }
        self._celery_app = celery_app
        self._notice_task = celery_app.tasks[tasks.ACCESS_CODE_NOTICE_TASK]
        self._executor = ThreadPoolExecutor(1, thread_name_prefix="job-publisher")

    def publish_access_code_notice(self, store_id: UUID) -> None:
        self._executor.submit(self._publish_access_code_notice, store_id)

    def close(self) -> None:
        self._executor.shutdown()
        self._celery_app.close()

    def _publish_access_code_notice(self, store_id: UUID) -> None:
        try:
            self._notice_task.apply_async((str(store_id),), retry=False)
        except Exception:
            logger.exception("The access code notice of store %s was not queued", store_id)
