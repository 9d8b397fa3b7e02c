"""The rights of a data subject: the privacy notice, the data export, deletion and erasure."""
