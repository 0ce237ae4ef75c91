from tests.factories.reviews import build_review_body


def post_review(client, headers, venue, **fields):
    body = build_review_body(**fields)
    return client.post(f"/venues/{venue.id}/reviews", headers=headers, json=body)


def put_review(client, headers, review_id, **fields):
    return client.put(f"/reviews/{review_id}", headers=headers, json=build_review_body(**fields))


def post_report(client, headers, review, reason="spam"):
    return client.post(f"/reviews/{review.id}/reports", headers=headers, json={"reason": reason})


def list_reviews(client, venue, headers=None):
    return client.get(f"/venues/{venue.id}/reviews", headers=headers).json()["items"]


def get_rating(client, venue):
    body = client.get(f"/venues/{venue.id}").json()
    return body["ratingAvg"], body["reviewCount"]
