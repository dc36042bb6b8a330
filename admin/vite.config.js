import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// A library chunk keeps its hash across releases, so browsers keep it cached.
const libraryChunks = [
  { name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ },
  { name: 'forms', test: /node_modules[\\/](zod|react-hook-form|libphonenumber-js)[\\/]/ },
];

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  clearScreen: false,
  build: { rolldownOptions: { output: { codeSplitting: { groups: libraryChunks } } } },
});
