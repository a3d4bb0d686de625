// Hermes has neither global. bip39 and jszip need `Buffer`; uuid and @noble need `getRandomValues`.
import { Buffer } from 'buffer';
import { getRandomValues } from 'expo-crypto';

globalThis.Buffer ??= Buffer;
globalThis.crypto ??= { getRandomValues } as Crypto;
