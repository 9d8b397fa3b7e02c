"""Applies again the deletion requests that a restore from backup has undone."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime

from sqlalchemy import select

from semblante.accounts.models import ErasedAccount, User, hash_user_id
from semblante.extensions import db
from semblante.privacy.deletion import block_account

LOG_ENTRY_PATTERN = re.compile(r"account_deletion user_id_hash=([0-9a-f]{64}) requested_at=([0-9]{10})\b")


def read_deletion_log(lines: Iterable[str]) -> dict[str, datetime]:
    """Return the request time of each user id hash in `lines`. Other text is ignored."""
    return {
        user_id_hash: datetime.fromtimestamp(int(timestamp), UTC)
        for line in lines
        for user_id_hash, timestamp in LOG_ENTRY_PATTERN.findall(line)
    }


def reapply_deletions(request_times: dict[str, datetime]) -> int:
    """Block each account in `request_times` as of its original request, and return how many had been restored."""
    user_ids_by_hash = {hash_user_id(user_id): user_id for user_id in db.session.scalars(select(User.id))}
    restored_count = 0
    for user_id_hash, requested_at in request_times.items():
        if user_id_hash in user_ids_by_hash:
            user, _ = block_account(user_ids_by_hash[user_id_hash], requested_at)
            restored_count += user is not None
        else:
            # The account may be newer than the backup. Its devices must still receive `account_deleted`.
            db.session.merge(ErasedAccount(user_id_hash=user_id_hash))
            db.session.commit()
    return restored_count
