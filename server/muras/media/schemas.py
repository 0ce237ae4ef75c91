from muras.schemas import MediaKey, Schema


class UploadedMedia(Schema):
    key: MediaKey
