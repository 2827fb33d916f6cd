export { Ber, MalformedError, TAG, UnsupportedError } from './ber';
export {
  type Certificate,
  findIssuer,
  fingerprintOf,
  nameAttribute,
  namesAsIssuer,
  parseCertificate,
} from './certificate';
export { type MasterList, openMasterList } from './master-list';
export { OID } from './oids';
export { SignatureError } from './signed-data';
