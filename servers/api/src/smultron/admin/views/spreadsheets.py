import uuid
from datetime import UTC, datetime

from starlette.background import BackgroundTask
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import route

from smultron.admin.views.base import ConsoleView, build_redirect, read_uploaded_file
from smultron.catalogue import jobs
from smultron.catalogue.exporter import export_catalogue
from smultron.catalogue.models import ImportJob
from smultron.catalogue.report import ImportReport
from smultron.catalogue.table_files import MAX_FILE_BYTES, MAX_FILE_MEGABYTES, FileFormat
from smultron.core.database import open_session
from smultron.core.jobs import enqueue_task

MEDIA_TYPES = {
    FileFormat.CSV: "text/csv",
    FileFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


class SpreadsheetsView(ConsoleView):
    path = "/spreadsheets"

    @route("", name="show_spreadsheets")
    async def index(self, request: Request) -> Response:
        return await self._render_overview(request, {})

    @route("", methods=["POST"])
    async def upload_spreadsheet(self, request: Request) -> Response:
        file = await read_uploaded_file(await request.form())
        if file is None:
            return await self._render_overview(request, {"file": "Choose a spreadsheet first."})
        file_name, content = file
        if len(content) > MAX_FILE_BYTES:
            message = f"The file is larger than {MAX_FILE_MEGABYTES} MB."
            return await self._render_overview(request, {"file": message})

        async with open_session() as db_session, db_session.begin():
            job = await jobs.create_job(db_session, file_name, content)
        return _start_job(request, job.id)

    @route("/imports/{job_id:uuid}")
    async def show_import(self, request: Request) -> Response:
        async with open_session() as db_session:
            job = await db_session.get(ImportJob, request.path_params["job_id"])
        if job is None:
            raise HTTPException(404, "This import doesn't exist, or is more than a week old.")
        report = ImportReport.model_validate(job.report or {})
        return self.render_page(request, "import.html", job=job, report=report)

    @route("/imports/{job_id:uuid}/apply", methods=["POST"])
    async def apply_import(self, request: Request) -> Response:
        async with open_session() as db_session, db_session.begin():
            await jobs.confirm_job(db_session, request.path_params["job_id"])
        return _start_job(request, request.path_params["job_id"])

    @route("/export.{file_format}")
    async def download_export(self, request: Request) -> Response:
        if request.path_params["file_format"] not in MEDIA_TYPES:
            raise HTTPException(404, "Exports come as .xlsx or .csv.")
        file_format = FileFormat(request.path_params["file_format"])
        async with open_session() as db_session:
            content = await export_catalogue(db_session, file_format)

        file_name = f"smultron-places-{datetime.now(UTC).date()}.{file_format}"
        headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
        return Response(content, media_type=MEDIA_TYPES[file_format], headers=headers)

    async def _render_overview(self, request: Request, errors: dict[str, str]) -> Response:
        async with open_session() as db_session:
            recent_jobs = await jobs.list_jobs(db_session)
        return self.render_page(
            request,
            "spreadsheets.html",
            422 if errors else 200,
            jobs=recent_jobs,
            max_megabytes=MAX_FILE_MEGABYTES,
            errors=errors,
        )


def _start_job(request: Request, job_id: uuid.UUID) -> Response:
    response = build_redirect(request, "show_import", job_id=job_id)
    response.background = BackgroundTask(enqueue_task, jobs.RUN_IMPORT_TASK, str(job_id))
    return response
