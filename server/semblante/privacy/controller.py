"""The data controller, whom the LGPD requires the privacy notice to name."""

from flask import current_app


def get_controller() -> dict[str, str]:
    return {
        "controller_name": current_app.config["CONTROLLER_NAME"],
        "controller_contact": current_app.config["CONTROLLER_CONTACT"],
    }
