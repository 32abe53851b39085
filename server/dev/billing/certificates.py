"""A certificate chain with the shape of Apple's, whose keys exist only in this process."""

import base64
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


@dataclass(frozen=True)
class CertifiedKey:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def issue_certificate(
    common_name: str, issuer: CertifiedKey | None, *, is_authority: bool, oid: str | None = None
) -> CertifiedKey:
    """A certificate without an `issuer` is self-signed."""
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    issuer_key = issuer.key if issuer else key
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    authority_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(authority_id, critical=False)
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return CertifiedKey(key, builder.sign(issuer_key, SHA256()))


class CertificateChain:
    def __init__(self) -> None:
        root = issue_certificate("Test store root", None, is_authority=True)
        intermediate = issue_certificate(
            "Test store intermediate", root, is_authority=True, oid=INTERMEDIATE_OID
        )
        leaf = issue_certificate("Test store", intermediate, is_authority=False, oid=LEAF_OID)
        self.root_certificate = root.certificate.public_bytes(Encoding.DER)
        self._signing_key = jwt.Key.load(leaf.key, "ES256")
        self._x5c_header = [
            base64.b64encode(entry.certificate.public_bytes(Encoding.DER)).decode()
            for entry in (leaf, intermediate, root)
        ]

    def sign_payload(self, payload: Mapping[str, object]) -> str:
        """Return a JWS. Like Apple, it omits null fields and writes times in milliseconds."""
        claims = {
            name: round(value.timestamp() * 1_000_000) // 1000
            if isinstance(value, datetime)
            else value
            for name, value in payload.items()
            if value is not None
        }
        return jwt.encode(claims, self._signing_key, "ES256", headers={"x5c": self._x5c_header})
