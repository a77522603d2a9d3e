import uuid

from smultron.core.database import run_with_session
from smultron.core.jobs import celery_app
from smultron.photos import uploads


@celery_app.task(name=uploads.PROCESS_UPLOAD_TASK)
def process_upload(upload_id: str) -> None:
    run_with_session(lambda db_session: uploads.process_upload(db_session, uuid.UUID(upload_id)))


@celery_app.task(name="photos.sweep")
def sweep_uploads() -> None:
    """Process the uploads whose task was lost."""
    run_with_session(uploads.process_overdue_uploads)
