import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.hostile_input.operations import OPERATIONS
from tests.hostile_input.values import HOSTILE_CURSORS, HOSTILE_VALUES

pytestmark = pytest.mark.parametrize("operation", OPERATIONS, ids=str)

ANY_VALUE = st.one_of(
    st.sampled_from(HOSTILE_VALUES),
    st.text(st.characters(exclude_categories=())),
    st.integers(),
    st.floats(),
    st.floats(-180, 180),
    st.datetimes(timezones=st.timezones()).map(lambda value: value.isoformat()),
    st.dates().map(str),
)


def test_request_is_valid_before_a_value_is_replaced(create_caller, operation):
    response = create_caller(operation, "editor").send_with({})

    assert response.is_success, response.text


def test_no_hostile_value_in_any_field_causes_a_server_error(create_caller, operation):
    caller = create_caller(operation, "editor")

    failures = [
        (location, ascii(value)[:60])
        for location in caller.locations
        for value in HOSTILE_VALUES + (HOSTILE_CURSORS if "cursor" in location else [])
        if caller.send_with({location: value}).is_server_error
    ]

    assert failures == []


@pytest.mark.parametrize("role", ["guest", "visitor", "editor"])
def test_no_combination_of_values_causes_a_server_error(create_caller, operation, role):
    caller = create_caller(operation, role)

    @settings(
        derandomize=True,
        max_examples=15,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(st.dictionaries(st.sampled_from(caller.locations), ANY_VALUE, min_size=1, max_size=3))
    def check_status(values_by_location):
        assert caller.send_with(values_by_location).status_code < 500

    check_status()
