import pytest


@pytest.fixture
def upload_file(client, editor_headers):
    def upload(kind, content, **query):
        return client.post(
            f"/editor/spreadsheets/{kind}/import",
            params=query,
            files={"file": ("upload", content)},
            headers=editor_headers,
        )

    return upload


@pytest.fixture
def import_file(upload_file, db):
    """Import a readable file and return the report. Loaded rows are refreshed afterwards."""

    def import_content(kind, content, **query):
        response = upload_file(kind, content, **query)
        assert response.status_code == 200, response.text
        db.expire_all()
        return response.json()

    return import_content


@pytest.fixture
def download_file(client, editor_headers):
    def download(path, file_format):
        return client.get(
            f"/editor/spreadsheets/{path}", params={"format": file_format}, headers=editor_headers
        )

    return download
