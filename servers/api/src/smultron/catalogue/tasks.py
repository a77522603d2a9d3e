import uuid

from smultron.catalogue import jobs
from smultron.core.database import run_with_session
from smultron.core.jobs import celery_app


@celery_app.task(name=jobs.RUN_IMPORT_TASK)
def run_import(job_id: str) -> None:
    run_with_session(lambda db_session: jobs.run_job(db_session, uuid.UUID(job_id)))


@celery_app.task(name="catalogue.sweep")
def sweep_imports() -> None:
    run_with_session(jobs.sweep_jobs)
