import { startIdentityProvider } from './identity-provider.mjs';

const { url } = await startIdentityProvider({ port: Number(process.env.IDENTITY_PROVIDER_PORT ?? 9400) });
console.log(`Identity provider ready: ${url}`);
