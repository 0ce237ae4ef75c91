from datetime import datetime

import pytest


@pytest.fixture
def frozen_clock(time_machine):
    """Monday 4 January 2027, 02:00 in Bishkek, when it is still Sunday in UTC."""
    time_machine.move_to(datetime.fromisoformat("2027-01-03T20:00Z"), tick=False)
