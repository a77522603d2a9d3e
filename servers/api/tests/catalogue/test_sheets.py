import io
from datetime import date

import pytest
from openpyxl import Workbook

from smultron.catalogue.sheets import read_sheet
from smultron.catalogue.table_files import MAX_FILE_BYTES, MAX_ROW_COUNT

EXPECTED_CELLS = {"id": "p1", "name": "Gårdsbutik"}


def encode_workbook(*sheets, merged_range=None):
    workbook = Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
        if merged_range:
            sheet.merge_cells(merged_range)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def encode_damaged_workbook():
    """Overwrite the start of a compressed entry, which follows its name."""
    before, name, after = encode_workbook([["id", "name"]]).partition(b"xl/workbook.xml")
    return before + name + b"\xff" + after[1:]


@pytest.mark.parametrize(
    "text",
    [
        "\ufeffid;name\r\np1;Gårdsbutik\r\n",
        "id\tname\rp1\tGårdsbutik",
        'ID, Name\n"p1", "Gårdsbutik"\n',
        "Places, summer\n\nid,name\n\n,\np1,Gårdsbutik\n\n",
        "sep=;\nid;name;;\np1;Gårdsbutik;;\nid;name;;\n",
    ],
)
def test_reads_a_csv_variant_like_a_clean_file(text):
    sheet = read_sheet("places.csv", text.encode())

    assert ([row.cells for row in sheet.rows], sheet.errors) == ([EXPECTED_CELLS], [])


@pytest.mark.parametrize(("separator", "tip"), [(",", "Early;"), (";", "Early,"), (";", "Early\n")])
def test_a_cell_may_end_with_another_separator(separator, tip):
    sheet = read_sheet("places.csv", f'id{separator}tip_en\np1{separator}"{tip}"'.encode())

    assert ([row.cells["tip_en"] for row in sheet.rows], sheet.errors) == ([tip], [])


def test_reads_the_carriage_return_that_excel_escapes():
    content = encode_workbook([["id", "tip_en"], ["p1", "Two_x000D_\nlines"]])

    assert read_sheet("places.xlsx", content).rows[0].cells["tip_en"] == "Two\r\nlines"


def test_numbers_rows_as_a_spreadsheet_does():
    sheet = read_sheet("places.csv", b'Title\nid,name\np1,"Two\nlines"\n\np2,Next')

    assert [row.row_number for row in sheet.rows] == [3, 5]


def test_reads_typed_workbook_cells_as_text():
    rows = [["id", "lat", "is_gem", "hours_checked_at"], ["p1", 56.8793, True, date(2026, 6, 5)]]

    [row] = read_sheet("places.xlsx", encode_workbook(rows)).rows

    assert list(row.cells.values()) == ["p1", "56.8793", "True", "2026-06-05"]


def test_reads_every_worksheet_that_has_a_header():
    header = ["id", "name"]
    content = encode_workbook([["Notes"]], [header, ["p1", "A"]], [header, ["p2", "B"]])

    assert [row.cells["id"] for row in read_sheet("places.xlsx", content).rows] == ["p1", "p2"]


def test_warns_about_merged_cells():
    rows = [["id", "hours_mon", "hours_tue"], ["p1", "10-16"]]

    [warning] = read_sheet("places.xlsx", encode_workbook(rows, merged_range="B2:C2")).warnings

    assert "B2:C2" in warning.message


def test_accepts_a_merged_title():
    content = encode_workbook([["Places"], ["id", "name"], ["p1", "A"]], merged_range="A1:B1")

    assert read_sheet("places.xlsx", content).warnings == []


def test_warns_about_an_unrelated_column():
    sheet = read_sheet("places.csv", b"id,name,notes\np1,A,call back")

    assert ([warning.column for warning in sheet.warnings], sheet.errors) == (["notes"], [])


@pytest.mark.parametrize(
    ("file_name", "build_content", "message"),
    [
        ("a.csv", lambda: "id;name\np1;Gård".encode("cp1252"), "Windows-1252"),
        ("a.csv", lambda: b"", "No header row"),
        ("a.csv", lambda: b"id,name\n", "only a header"),
        ("a.csv", lambda: b"id,name,name\np1,A,B", "appears twice"),
        ("a.csv", lambda: b"id,name,populairty\np1,A,5", "Did you mean “popularity”"),
        ("a.csv", lambda: b"id,lat,lon\np1,56,8,16,6", "3 cells but this row has 5"),
        ("a.csv", lambda: b"id,name,town\np1,A", "3 cells but this row has 2"),
        ("a.csv", lambda: b'id,name\np1,"A\np2,B\n', "unclosed quote"),
        ("a.csv", lambda: b"id,name,\np1,Bed,Breakfast", "no column name"),
        ("a.csv", lambda: b"id,name\np1,#REF!", "spreadsheet error"),
        ("a.csv", lambda: b"id,name\n" + b"p,A\n" * MAX_ROW_COUNT, "more than 20000 rows"),
        ("a.csv", lambda: bytes(MAX_FILE_BYTES + 1), "larger than 25 MB"),
        ("a.xlsx", lambda: b"id,name\np1,A", "not an Excel workbook"),
        ("a.xlsx", lambda: encode_workbook([["id", "name"], ["p1", "=A1"]]), "without results"),
        ("a.xlsx", encode_damaged_workbook, "is damaged"),
        ("a.pdf", lambda: b"%PDF", "as .xlsx or .csv"),
    ],
)
def test_names_the_cause_of_an_unusable_file(file_name, build_content, message):
    [error] = read_sheet(file_name, build_content()).errors

    assert message in error.message
