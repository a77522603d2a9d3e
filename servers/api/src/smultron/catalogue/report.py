"""What an import changed or would change, and why it was rejected."""

from pydantic import BaseModel, field_validator


class Problem(BaseModel):
    """`row_number` counts as the spreadsheet does. `message` is written for an editor."""

    file_name: str
    row_number: int | None = None
    column: str | None = None
    message: str

    @field_validator("column", "message")
    @classmethod
    def replace_nul(cls, text: str | None) -> str | None:
        """Both can quote the file, and PostgreSQL cannot store NUL in a job's report."""
        return text and text.replace("\x00", "\ufffd")

    def __str__(self) -> str:
        location = [self.file_name]
        if self.row_number is not None:
            location.append(f"row {self.row_number}")
        if self.column is not None:
            location.append(f"column {self.column}")
        return f"{', '.join(location)}: {self.message}"


class CellChange(BaseModel):
    column: str
    before: str
    after: str


class PlaceChange(BaseModel):
    place_id: str
    name: str
    cells: list[CellChange] = []


class ImportReport(BaseModel):
    """Nothing is written when `errors` is not empty."""

    created: list[PlaceChange] = []
    updated: list[PlaceChange] = []
    unchanged_count: int = 0
    changed_photo_names: list[str] = []
    errors: list[Problem] = []
    warnings: list[Problem] = []
