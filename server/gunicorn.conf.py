"""gunicorn reads this file when it starts in this directory. WEB_CONCURRENCY sets the process count."""

import gc

wsgi_app = "wsgi:app"
# With threads, each open Socket.IO connection would hold one.
worker_class = "gevent"
worker_connections = 5000
# Longer than a proxy's idle timeout of 60 seconds, so that the proxy closes a connection first.
keepalive = 75
# Every gunicorn of one user would use the same path.
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    """Exclude the loaded modules from garbage collection, because scanning them blocks every request of the worker."""
    gc.collect()
    gc.freeze()
