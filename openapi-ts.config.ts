import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './backend/openapi.json',
  output: { path: 'frontend/services/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    {
      name: '@tanstack/react-query',
      includeInEntry: true,
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
  ],
});
