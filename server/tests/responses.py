"""Reads the parts of responses that tests compare."""


def list_field_errors(response):
    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
    return [(error["field"], error["code"]) for error in response.json()["details"]["fields"]]


def get_error(response):
    return response.status_code, response.json()["code"]


def list_ids(response):
    return [item["id"] for item in response.raise_for_status().json()["items"]]


def list_russian_texts(response, field="title"):
    return [item[field]["ru"] for item in response.raise_for_status().json()["items"]]


def fetch_all_pages(client, path, params, headers=None):
    page = client.get(path, params=params, headers=headers).raise_for_status().json()
    if page["nextCursor"] is None:
        return page["items"]
    next_params = {**params, "cursor": page["nextCursor"]}
    return page["items"] + fetch_all_pages(client, path, next_params, headers)
