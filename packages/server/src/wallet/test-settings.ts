import { generateKeyPairSync } from 'node:crypto';

import { DAY_MS } from '@identity-check/common';
import forge from 'node-forge';

import type { AppleSigner, GoogleSigner } from './types';

const PASS_TYPE = 'pass.test.identity-check';
const TEAM = 'TESTTEAM00';
const USER_ID_OID = '0.9.2342.19200300.100.1.1';

function party(subject: forge.pki.CertificateField[]) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return { subject, privateKey, pem, key: forge.pki.privateKeyFromPem(pem) };
}
type Party = ReturnType<typeof party>;

function certify(holder: Party, issuer: Party): string {
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(holder.key.n, holder.key.e);
  certificate.serialNumber = holder === issuer ? '01' : '02';
  certificate.validity.notBefore = new Date(Date.now() - DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + 365 * DAY_MS);
  certificate.setSubject(holder.subject);
  certificate.setIssuer(issuer.subject);
  certificate.setExtensions([{ name: 'basicConstraints', cA: holder === issuer }]);
  certificate.sign(issuer.key, forge.md.sha256.create());
  return forge.pki.certificateToPem(certificate);
}

/** Fresh keys and certificates for the demo and tests. They sign properly, and no wallet trusts them. */
export function makeTestWalletSettings(): { apple: AppleSigner; google: GoogleSigner } {
  const authority = party([{ shortName: 'CN', value: 'Identity Check test authority' }]);
  const signer = party([
    { type: USER_ID_OID, value: PASS_TYPE },
    { shortName: 'CN', value: `Pass Type ID: ${PASS_TYPE}` },
    { shortName: 'OU', value: TEAM },
  ]);
  return {
    apple: {
      passTypeIdentifier: PASS_TYPE,
      teamIdentifier: TEAM,
      certificates: {
        signerCert: certify(signer, authority),
        signerKey: signer.pem,
        wwdr: certify(authority, authority),
      },
    },
    google: {
      issuerId: '1000000000000000000',
      email: 'wallet@identity-check.test',
      key: signer.privateKey,
    },
  };
}
