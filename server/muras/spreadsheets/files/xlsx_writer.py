import io
from collections.abc import Iterable, Sequence
from datetime import datetime

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.worksheet.worksheet import Worksheet

from muras.spreadsheets.cells.text import format_cell, to_bishkek_time
from muras.spreadsheets.columns import TEXT_FORMAT, Column
from muras.spreadsheets.files.escaping import escape_text
from muras.spreadsheets.files.table import MAX_ROW_COUNT


def write_xlsx(title: str, columns: Sequence[Column], rows: Iterable[Sequence[object]]) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(title)
    sheet.freeze_panes = "A2"
    for index, column in enumerate(columns, start=1):
        format_column(sheet, get_column_letter(index), column)
    sheet.append([create_header_cell(sheet, column.name) for column in columns])
    for row in rows:
        sheet.append([create_cell(sheet, *pair) for pair in zip(columns, row, strict=True)])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def format_column(sheet: Worksheet, letter: str, column: Column) -> None:
    sheet.column_dimensions[letter].width = column.width
    # The text format lets an editor type +996 312 000000 without starting a formula.
    sheet.column_dimensions[letter].number_format = column.number_format
    if column.choices:
        choices = DataValidation(type="list", formula1=f'"{",".join(column.choices)}"')
        choices.add(f"{letter}2:{letter}{MAX_ROW_COUNT + 1}")
        sheet.data_validations.append(choices)


def create_header_cell(sheet: Worksheet, name: str) -> Cell:
    cell = WriteOnlyCell(sheet, name)
    cell.font = Font(bold=True)
    return cell


def create_cell(sheet: Worksheet, column: Column, value: object) -> Cell | None:
    text = format_cell(value)
    if not text:
        return None
    if isinstance(value, datetime):
        cell = WriteOnlyCell(sheet, to_bishkek_time(value))
    elif isinstance(value, float):
        cell = WriteOnlyCell(sheet, float(text))
    elif isinstance(value, int) and column.number_format != TEXT_FORMAT:
        cell = WriteOnlyCell(sheet, value)
    else:
        # A text cell needs no escape, but the reader would remove the text's own apostrophe.
        cell = WriteOnlyCell(sheet, escape_text(text) if text.startswith("'") else text)
        # openpyxl would store text that starts with "=" as a formula.
        cell.data_type = "s"
    cell.number_format = column.number_format
    return cell
