"""The connection to the SMTP server."""

import smtplib
import ssl

from flask_mail import Connection


class VerifiedConnection(Connection):
    """Verifies the server's TLS certificate and host name. Flask-Mail's own connection accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host: smtplib.SMTP
        if self.mail.use_ssl:
            host = smtplib.SMTP_SSL(self.mail.server, self.mail.port, context=ssl.create_default_context())
        else:
            host = smtplib.SMTP(self.mail.server, self.mail.port)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host
