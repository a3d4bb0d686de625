import type { components } from './schema';

export type ApiSchemas = components['schemas'];

export type ApiErrorCode = ApiSchemas['ErrorCode'];
export type ApiPage = ApiSchemas['Page'];
export type ApiRecord = ApiSchemas['EncryptedRecord'];
export type Entitlement = ApiSchemas['Entitlement'];
export type User = ApiSchemas['User'];

export type PageStatus = ApiPage['status'];
export type RecordKind = ApiRecord['kind'];
export type SourceKind = ApiPage['sourceKind'];
