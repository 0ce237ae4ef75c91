import io

from openpyxl import Workbook

VENUE_HEADER = "name_ru,type,region,lat,lon"
EVENT_HEADER = "venue,title_ru,category,starts_at,ends_at,is_free,price_kgs"


def build_csv(*lines, encoding="utf-8"):
    return "\r\n".join(lines).encode(encoding)


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def build_xlsx(*rows):
    return save_workbook(build_workbook(*rows))


def list_errors(report):
    return [(error["row"], error["column"], error["code"]) for error in report["errors"]]


def get_counts(report):
    return report["createdCount"], report["updatedCount"], report["unchangedCount"]
