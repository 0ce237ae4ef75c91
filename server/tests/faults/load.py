"""Eight clients that read and write continuously, and record what they were told."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import httpx2

from tests.factories.venues import build_venue_body
from tests.processes import wait_until

REQUESTS = [("POST", "/editor/venues"), ("GET", "/venues"), ("GET", "/events"), ("GET", "/me")] * 2
PAUSE_SECONDS = 0.05
CONNECTION_FAILED = "connection failed"


class Load:
    def __init__(self, client):
        self.client = client
        self.outcomes_by_client = [[] for _ in REQUESTS]
        self.created_ids = set()
        self.stop_event = Event()

    def repeat_request(self, method, path, outcomes):
        body = build_venue_body() if method == "POST" else None
        while not self.stop_event.wait(PAUSE_SECONDS):
            try:
                response = self.client.request(method, path, json=body)
            except (httpx2.NetworkError, httpx2.RemoteProtocolError):
                outcomes.append(CONNECTION_FAILED)
                continue
            if response.status_code == 201:
                self.created_ids.add(response.json()["id"])
            outcomes.append(response.status_code)

    def wait_for_outcome(self, *expected):
        """Wait until every client has had one of the `expected` outcomes since this call."""
        offsets = [(outcomes, len(outcomes)) for outcomes in self.outcomes_by_client]
        wait_until(lambda: all({*outcomes[start:]} & {*expected} for outcomes, start in offsets))

    def wait_for_success(self):
        for _ in range(5):
            self.wait_for_outcome(200, 201)

    def get_outcomes(self):
        return {outcome for outcomes in self.outcomes_by_client for outcome in outcomes}


@contextmanager
def run_load(client):
    """Succeeds on entry and again on exit, so the block is a fault that the server outlives."""
    load = Load(client)
    with ThreadPoolExecutor(len(REQUESTS)) as executor:
        futures = [
            executor.submit(load.repeat_request, *request, outcomes)
            for request, outcomes in zip(REQUESTS, load.outcomes_by_client, strict=True)
        ]
        try:
            load.wait_for_success()
            yield load
            load.wait_for_success()
        finally:
            load.stop_event.set()
    for future in futures:
        future.result()
