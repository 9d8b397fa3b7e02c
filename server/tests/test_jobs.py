from semblante.jobs import BEAT_SCHEDULE


def test_worker_imports_every_scheduled_task(app):
    celery = app.extensions["celery"]

    celery.loader.import_default_modules()

    assert [entry["task"] for entry in BEAT_SCHEDULE.values() if entry["task"] not in celery.tasks] == []
