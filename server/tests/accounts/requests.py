from tests.factories.accounts import PASSWORD

EMAIL = "visitor@example.org"


def sign_up(client, **overrides):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Айгерим", "language": "ky"}
    return client.post("/auth/signup", json={**body, **overrides})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/code/request", json={"email": email, **fields})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def receive_code(client, inbox, email=EMAIL):
    request_code(client, email).raise_for_status()
    return inbox.get_last_code()


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"
