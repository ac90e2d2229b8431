import opusWasmAsset from '@evan/opus/wasm/opus.wasm';
import { Asset } from 'expo-asset';

import { createLoader } from '~/utils/loader';

import { instantiateOpus } from './opus-wasm.web';

/** @returns {import('~/audio/adapter-types').CodecAdapter} */
export function createCodec() {
  let opus = null;
  return {
    load: createLoader(async () => {
      const response = await fetch(Asset.fromModule(opusWasmAsset).uri);
      if (!response.ok) throw new Error(`opus.wasm must load with status 200, got ${response.status}`);
      opus = await instantiateOpus(await response.arrayBuffer());
    }),
    createEncoder: (options) => opus.createEncoder(options),
    createDecoder: () => opus.createDecoder(),
  };
}
