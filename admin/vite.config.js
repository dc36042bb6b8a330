import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React's chunk keeps its hash across releases, so browsers keep it cached.
const reactChunk = { name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ };

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  clearScreen: false,
  build: { rolldownOptions: { output: { codeSplitting: { groups: [reactChunk] } } } },
});
