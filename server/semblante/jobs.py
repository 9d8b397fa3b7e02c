"""Creates the Celery application, whose tasks run inside the Flask application context."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

TASK_MODULES = (
    "semblante.accounts.tasks",
    "semblante.clinics.tasks",
    "semblante.privacy.tasks",
    "semblante.registry.tasks",
)

# Times are in UTC.
BEAT_SCHEDULE = {
    "deliver-emails": {"task": "semblante.accounts.tasks.deliver_emails", "schedule": crontab()},
    "refresh-registry": {
        "task": "semblante.registry.tasks.run_registry_refresh",
        "schedule": crontab(hour=7, minute=0),
    },
    "expire-codes": {"task": "semblante.clinics.tasks.expire_codes", "schedule": crontab(minute="*/5")},
    "erase-due-accounts": {"task": "semblante.privacy.tasks.erase_due_accounts", "schedule": crontab(hour=4, minute=0)},
    "delete-expired-archives": {
        "task": "semblante.privacy.tasks.delete_expired_archives",
        "schedule": crontab(minute="*/15"),
    },
    "delete-expired-credentials": {
        "task": "semblante.accounts.tasks.delete_expired_credentials",
        "schedule": crontab(hour=5, minute=0),
    },
}


def create_celery(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery[Any] = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(app.config["CELERY"], imports=TASK_MODULES, beat_schedule=BEAT_SCHEDULE)
    celery.set_default()
    return celery
